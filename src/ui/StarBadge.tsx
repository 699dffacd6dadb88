// A number inside an outlined eight-pointed star.
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import ornaments from '../../generated/ornaments/characters.json';
import { themedStyles } from './theme/theme';

const SIZE = 48;

export function StarBadge({ number }: { number: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text aria-hidden allowFontScaling={false} style={styles.star}>
        {ornaments.star}
      </Text>
      <Text maxFontSizeMultiplier={1.2} style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  star: {
    position: 'absolute',
    color: palette.outline,
    fontFamily: 'Ornaments',
    fontSize: SIZE,
    lineHeight: SIZE,
    includeFontPadding: false,
    userSelect: 'none',
  },
  number: { color: palette.text, fontSize: 13 },
}));
