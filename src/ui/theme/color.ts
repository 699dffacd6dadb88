// Colour arithmetic on `#rrggbb` strings.
const channels = (color: string): number[] => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

/** Moves a colour toward another; `share` 0 keeps it, 1 arrives. */
export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((value, index) => Math.round(value + (target[index]! - value) * share));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function luminance(color: string): number {
  const [red, green, blue] = channels(color).map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

/** The WCAG contrast ratio. */
export function contrast(one: string, other: string): number {
  const [a, b] = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(a / b, b / a);
}

/** The shade nearest to `color`, on the way to `toward`, that has the ratio against `against`. */
export function withContrast(color: string, toward: string, against: string, ratio: number): string {
  for (let share = 0; share < 1; share += 0.02) {
    const shade = mix(color, toward, share);
    if (contrast(shade, against) >= ratio) return shade;
  }
  return toward;
}
