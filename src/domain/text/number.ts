// Reads and writes numbers as people type them: `17,5`, `1 000`, `+5`, `−10`, `18°`.

export interface NumberRange {
  min: number;
  max: number;
  /** Whether fractions are allowed. */
  decimal?: boolean;
}

const GROUPED = /^[+-]?[1-9]\d{0,2}([ .,]\d{3})+$/;
const PLAIN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** The number, or null if the text is not one within the range. */
export function parseNumber(text: string, { min, max, decimal }: NumberRange): number | null {
  const tidy = text
    .normalize('NFKC')
    // Both sets of Arabic digits end their code points in the digit's value.
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[−–—‐]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([+\-.,]) ?/g, '$1')
    .replace(/(°|min(ut[ae]?)?\.?) ?$/i, '')
    .trim();
  const plain = !decimal && GROUPED.test(tidy) ? tidy.replace(/[ .,]/g, '') : tidy.replace(/[,٫]/, '.');
  if (!PLAIN.test(plain)) return null;
  // Adding zero turns −0 into 0.
  const value = Number(plain) + 0;
  return value >= min && value <= max && (decimal || Number.isInteger(value)) ? value : null;
}

/** `17,5`, `−10` */
export const formatNumber = (value: number): string => String(value).replace('.', ',').replace('-', '−');

/** `+5`, `0`, `−10` */
export const formatSigned = (value: number): string => `${value > 0 ? '+' : ''}${formatNumber(value)}`;
