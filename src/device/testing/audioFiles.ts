// Downloaded files in memory. `disk.transfer` stands for the network and resolves to a file's size.
import type { Transfer } from '../audioFiles';

export const disk = {
  free: Infinity,
  files: new Set<string>(),
  transfer: async (_url: string, _transfer: Transfer): Promise<number> => 0,
};

export const freeBytes = async () => disk.free;

export async function saveFile(itemId: string, name: string, url: string, transfer: Transfer) {
  // As on Android, the file exists before it is whole.
  disk.files.add(`${itemId}/${name}`);
  return disk.transfer(url, transfer);
}

export async function openFiles(itemId: string, names: string[]) {
  const paths = names.map((name) => `${itemId}/${name}`);
  return paths.every((path) => disk.files.has(path)) ? paths.map((path) => `file:///${path}`) : undefined;
}

export async function deleteFiles(itemId: string) {
  for (const path of disk.files) if (path.startsWith(`${itemId}/`)) disk.files.delete(path);
}
