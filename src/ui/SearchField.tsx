// A search box with a button that clears it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { themedStyles, TOUCH, usePalette } from './theme/theme';

interface Props extends Omit<TextInputProps, 'style'> {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="search-outline" size={20} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().softText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...rest}
        style={styles.input}
      />
      {rest.value !== '' && (
        <IconButton icon="close" label={t('clear')} onPress={() => rest.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.well,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    color: palette.text,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
