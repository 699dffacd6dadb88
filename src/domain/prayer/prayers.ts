// The day's six times, and the settings that move them.

export const PRAYERS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

export const perPrayer = <T>(valueOf: (prayer: Prayer, index: number) => T): Record<Prayer, T> =>
  Object.fromEntries(PRAYERS.map((prayer, index) => [prayer, valueOf(prayer, index)])) as Record<Prayer, T>;

export interface Method {
  /** Degrees of the sun below the horizon. */
  fajrAngle: number;
  ishaAngle: number;
  /** The length of the shadow at Asr. */
  asrFactor: 1 | 2;
}

/** Minutes added to each time. */
export type Offsets = Partial<Record<Prayer, number>>;

export const DEFAULT_METHOD: Method = { fajrAngle: 18, ishaAngle: 17, asrFactor: 1 };
export const ANGLES = { min: 10, max: 20, decimal: true };
export const OFFSETS = { min: -60, max: 60 };

export const isDefaultMethod = ({ fajrAngle, ishaAngle, asrFactor }: Method): boolean =>
  fajrAngle === DEFAULT_METHOD.fajrAngle &&
  ishaAngle === DEFAULT_METHOD.ishaAngle &&
  asrFactor === DEFAULT_METHOD.asrFactor;
