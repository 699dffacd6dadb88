// Durations and sizes as Bosnian readers write them.
const pad = (value: number): string => String(value).padStart(2, '0');

/** `12:30`, or `1:02:03` from an hour up. */
export function formatDuration(seconds: number): string {
  const whole = Math.floor(seconds);
  const minutes = Math.floor(whole / 60);
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;
  return `${head}:${pad(whole % 60)}`;
}

/** `340 kB`, `12,5 MB`, `1,2 GB` */
export function formatBytes(bytes: number): string {
  if (bytes <= 999_000) return `${Math.ceil(bytes / 1e3)} kB`;
  const [size, unit] = bytes < 999_950_000 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
  return `${size.toFixed(1).replace('.', ',')} ${unit}`;
}
