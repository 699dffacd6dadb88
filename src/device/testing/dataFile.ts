// In Jest an asset is its path, so the real generated file is read from disk.
// The read blocks: one that ended between a test's steps would render outside `act`.
import { readFileSync } from 'node:fs';

export const readDataFile = async (path: string) => JSON.parse(readFileSync(path, 'utf8'));
