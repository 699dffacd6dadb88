// Asks once where the device is. The position is neither saved nor sent.
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Position } from '../domain/prayer/position';

export type Located = Position | 'denied' | 'failed';

/** Indoors a fix may never come, and expo-location has no time limit of its own. */
const PATIENCE_MS = 20_000;

export async function locate(): Promise<Located> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      new Promise<never>((_, reject) => (timer = setTimeout(reject, PATIENCE_MS))),
    ]);
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return 'failed';
  } finally {
    clearTimeout(timer);
  }
}
