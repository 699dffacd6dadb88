// What the host's two commands share: paths as the operator typed them, failures and scratch folders.
import { mkdtempSync, rmSync } from 'node:fs';
import { constants } from 'node:os';
import { resolve } from 'node:path';

/** npm runs a script in the project's folder, and tells it where the command was typed. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

/** A failure is a message, not a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  // Node skips `exit` listeners when a signal ends it.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  command().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

/** A new folder that is removed when the process ends. */
export function scratchFolder(prefix: string): string {
  const folder = mkdtempSync(prefix);
  process.once('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}
