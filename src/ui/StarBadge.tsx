// A number inside an outlined eight-pointed star.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Text } from './Text';
import { usePalette } from './theme/theme';

const SIZE = 48;
const points = Array.from({ length: 16 }, (_, corner) => {
  const radius = corner % 2 === 0 ? 22.5 : 17.4;
  const angle = (corner * Math.PI) / 8;
  return [Math.sin(angle), Math.cos(angle)].map((unit) => (SIZE / 2 + unit * radius).toFixed(1)).join();
}).join(' ');

export function StarBadge({ number }: { number: number }): ReactElement {
  return (
    <View style={styles.badge}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Polygon
          points={points}
          fill="none"
          stroke={usePalette().outline}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      </Svg>
      <Text size="caption" maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
