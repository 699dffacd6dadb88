// In Jest an asset is its path, so the real generated file is read from disk.
import { readFile } from 'node:fs/promises';

export const readDataFile = async (path: string) => JSON.parse(await readFile(path, 'utf8'));
