// Reads a generated `.data` asset from the server that served the app.
import { Asset } from 'expo-asset';
import type * as phone from './dataFile';

export const readDataFile: typeof phone.readDataFile = async (asset) => {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`${response.url}: ${response.status}`);
  return response.json();
};
