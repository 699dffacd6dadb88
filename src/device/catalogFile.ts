// The file that keeps the last fetched catalog, which is too large for the key-value storage.
import { File, Paths } from 'expo-file-system';

const NAME = 'catalog.json';

export async function readCatalogFile(): Promise<string | undefined> {
  const file = new File(Paths.document, NAME);
  return file.exists ? file.text() : undefined;
}

/** An interrupted write never leaves half a catalog under the file's name. */
export async function writeCatalogFile(text: string): Promise<void> {
  const draft = new File(Paths.document, `${NAME}.part`);
  await draft.write(text);
  await draft.move(new File(Paths.document, NAME), { overwrite: true });
}
