// Counts characters as a reader does: a letter with its marks, a flag or a joined emoji is one.
// Hermes has no Intl.Segmenter.
const CHARACTER =
  /\r\n|[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\p{M}\u200c\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[\u2190-\u2bff\u{1f300}-\u{1faff}]?)*/gu;

/** The longest emoji takes 15 UTF-16 units. */
const MOST_UNITS_EACH = 16;

export const countCharacters = (text: string): number => text.match(CHARACTER)?.length ?? 0;

/** Quick for a paste of any size, and not fooled by one letter under a million marks. */
export const exceeds = (text: string, limit: number): boolean =>
  text.length > limit && (text.length > limit * MOST_UNITS_EACH || countCharacters(text) > limit);

/** The text's first characters, with an ellipsis if there were more. */
export function shortened(text: string, limit: number): string {
  const characters = text.match(CHARACTER) ?? [];
  return characters.length > limit ? `${characters.slice(0, limit).join('').trimEnd()}…` : text;
}
