// A labelled text input, with its hint or error beside it.
import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { themedStyles, TOUCH, usePalette } from './theme/theme';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text size="caption">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={usePalette().softText}
        {...rest}
        style={[styles.input, rest.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
      />
      {error ? (
        <Text role="alert" size="caption" tone="warning">
          {error}
        </Text>
      ) : hint ? (
        <Text size="caption" tone="soft">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 4 },
  input: {
    minHeight: TOUCH,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.well,
    color: palette.text,
    fontSize: 16,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  invalid: { borderColor: palette.warning, borderWidth: 2 },
}));
