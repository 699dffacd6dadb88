// Offers to take back the latest removal. It stays until it is used, closed or replaced.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { themedStyles } from '../theme/theme';

interface Props {
  message: string;
  onUndo(): void;
  /** Called after either button. */
  onClose(): void;
}

export function UndoBar({ message, onUndo, onClose }: Props): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const styles = useStyles();
  const undo = (): void => {
    onUndo();
    onClose();
  };
  return (
    <View style={styles.bar}>
      <Text
        role="status"
        aria-live="polite"
        size="caption"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </Text>
      <Button primary label={t('undo')} onPress={undo} />
      <IconButton icon="close" label={t('common:close')} onPress={onClose} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 8,
    paddingLeft: 16,
    backgroundColor: palette.well,
  },
  message: { flex: 1 },
}));
