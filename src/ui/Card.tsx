// A rounded block on the sheet. With `onPress` it is one large button.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from './theme/theme';
import { Touchable } from './Touchable';

export function Card({ onPress, style, ...rest }: ViewProps & { onPress?(): void }): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...rest} style={[styles.card, style]} />
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 8, padding: 16, borderRadius: 20, backgroundColor: palette.card },
}));
