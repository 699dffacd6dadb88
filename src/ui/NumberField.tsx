// Number inputs. They keep what was typed, and name their limits when they refuse it.
import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { formatNumber, parseNumber, type NumberRange } from '../domain/text/number';
import { TextField } from './TextField';

interface Props extends ComponentProps<typeof TextField> {
  range: NumberRange;
  value: string;
  onChangeText(text: string): void;
}

function keypadFor({ min, decimal }: NumberRange): KeyboardTypeOptions | undefined {
  // Only these keypads have a minus.
  if (min < 0) return Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);
  return decimal ? 'decimal-pad' : 'number-pad';
}

/** For a form, which holds the text and reads it with `parseNumber` when it saves. */
export function NumberField({ range, ...rest }: Props): ReactElement {
  const { t } = useTranslation('prayer');
  const limits = { min: formatNumber(range.min), max: formatNumber(range.max) };
  const refused = parseNumber(rest.value, range) === null;
  return (
    <TextField
      keyboardType={keypadFor(range)}
      autoCorrect={false}
      selectTextOnFocus
      error={refused ? t(range.decimal ? 'number.decimal' : 'number.whole', limits) : undefined}
      {...rest}
    />
  );
}

interface LiveProps extends Omit<Props, 'value' | 'onChangeText' | 'onChange' | 'onBlur'> {
  value: number;
  onChange(value: number): void;
}

/** For a setting that applies as it is typed. Refused text leaves the setting as it was before the edit. */
export function LiveNumberField({ value, onChange, ...rest }: LiveProps): ReactElement {
  const [typed, setTyped] = useState({ text: formatNumber(value), value });
  const beforeEdit = useRef<number>(undefined);
  if (typed.value !== value) setTyped({ text: formatNumber(value), value });

  const type = (text: string): void => {
    beforeEdit.current ??= value;
    // Typing a refused 100 passes through 1 and 10, and neither may stay.
    const next = parseNumber(text, rest.range) ?? beforeEdit.current;
    setTyped({ text, value: next });
    if (next !== value) onChange(next);
  };
  const endEdit = (): void => {
    beforeEdit.current = undefined;
  };
  return <NumberField {...rest} value={typed.text} onChangeText={type} onBlur={endEdit} />;
}
