// Picks one of a few options, shown as pills that wrap.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string; testID?: string }[];
  value: T;
  onChange(value: T): void;
  disabled?: boolean;
}

export function Choice<T>({ label, options, value, onChange, disabled }: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Button
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          primary={option.value === value}
          label={option.label}
          testID={option.testID}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 12 },
});
