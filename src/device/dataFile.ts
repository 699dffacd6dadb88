// Reads a generated `.data` asset from the app's own package; no network is involved.
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readDataFile<T>(asset: number): Promise<T> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return JSON.parse(await new File(localUri ?? uri).text()) as T;
}
