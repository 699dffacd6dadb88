// A decorative ring around an icon, filled clockwise from the top to a share between 0 and 1.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from '../Icon';
import { usePalette } from '../theme/theme';

const SIZE = 40;
const STROKE = 4;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const LENGTH = 2 * Math.PI * CIRCLE.r;

export function ProgressRing({ share, icon }: { share: number; icon: IconName }): ReactElement {
  const { well, chosen } = usePalette();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={well} />
          <Circle {...CIRCLE} stroke={chosen} strokeDasharray={[LENGTH * Math.min(1, share), LENGTH]} />
        </Svg>
      </View>
      <Icon name={icon} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
