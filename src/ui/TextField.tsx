// A labelled text input, with its hint or error beside it.
import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, TOUCH, usePalette } from './theme/theme';

interface Props extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const { softText, warning } = usePalette();
  return (
    <View style={styles.field}>
      <Text size="caption">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={softText}
        {...rest}
        style={[styles.input, rest.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
      />
      {error ? (
        // On the light tones the warning's colour is nearly a hint's, so the icon tells them apart.
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} color={warning} />
          <Text role="alert" size="caption" tone="warning" style={styles.errorText}>
            {error}
          </Text>
        </View>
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
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1, fontWeight: '600' },
  invalid: { borderColor: palette.warning, borderWidth: 2 },
}));
