// Browsers offer no magnetometer.
import type { Compass } from './compass';

export const compass: Compass = { isAvailable: async () => false, watch: () => () => undefined };
