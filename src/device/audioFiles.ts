// Downloaded recordings on the phone: a folder for each item.
import { Directory, File, Paths } from 'expo-file-system';

export interface Transfer {
  signal: AbortSignal;
  /** The bytes of this file so far. */
  onProgress(bytes: number): void;
}

// The path is never stored: iOS moves the app's folder on every update.
const folderOf = (itemId: string): Directory => new Directory(Paths.document, 'audio', itemId);

export const freeBytes = async (): Promise<number> => Paths.availableDiskSpace;

/** Resolves to the file's size. After a failure, part of the file may remain. */
export async function saveFile(
  itemId: string,
  name: string,
  url: string,
  transfer: Transfer,
): Promise<number> {
  const folder = folderOf(itemId);
  folder.create({ intermediates: true, idempotent: true });
  const file = await File.downloadFileAsync(url, new File(folder, name), {
    idempotent: true,
    signal: transfer.signal,
    onProgress: ({ bytesWritten }) => transfer.onProgress(bytesWritten),
  });
  return file.size;
}

/** Addresses for the player. Undefined if a file is gone. */
export async function openFiles(itemId: string, names: string[]): Promise<string[] | undefined> {
  const folder = folderOf(itemId);
  const files = names.map((name) => new File(folder, name));
  return files.every((file) => file.exists) ? files.map((file) => file.uri) : undefined;
}

export async function deleteFiles(itemId: string): Promise<void> {
  const folder = folderOf(itemId);
  if (folder.exists) folder.delete();
}
