// Lists the files of an operator's folder, without those that operating systems leave there.
import { readdirSync, realpathSync, statSync } from 'node:fs';
import { join } from 'node:path';

const SYSTEM_NAME =
  /^(\..*|~\$.*|__MACOSX|@eaDir|#recycle|\$RECYCLE\.BIN|System Volume Information|lost\+found|Thumbs\.db|desktop\.ini|Icon\r)$/i;

const naturalOrder = new Intl.Collator('bs', { numeric: true });

/** Paths within the folder, in the order that a person counts them: 2 before 10. Links are followed. */
export function listFiles(folder: string, ancestors: string[] = []): string[] {
  const real = realpathSync(folder);
  if (ancestors.includes(real)) return [];
  return readdirSync(folder)
    .filter((name) => !SYSTEM_NAME.test(name))
    .sort((a, b) => naturalOrder.compare(a.replace(/_/g, ' '), b.replace(/_/g, ' ')))
    .flatMap((name) => {
      const path = join(folder, name);
      // A link to nothing stays in the list, and is reported when it is read.
      if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) return [name];
      return listFiles(path, [...ancestors, real]).map((file) => join(name, file));
    });
}
