// A decorative Ionicons glyph. The font loads at start, so this is one text node with no state of its own.
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { themedStyles } from './theme/theme';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size, color }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, size !== undefined && { fontSize: size }, color !== undefined && { color }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  glyph: { fontFamily: 'Icons', fontSize: 22, color: palette.text, userSelect: 'none' },
}));
