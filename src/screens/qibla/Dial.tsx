// The compass rose, turned so that its north is the world's, with the needle and the Kaaba on it.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { usePalette } from '../../ui/theme/theme';

const POINTS = ['north', 'east', 'south', 'west'] as const;
const TICKS = Array.from({ length: 36 }, (_, index) => index * 10);

const Rose = memo(function Rose({ bearing }: { bearing: number }): ReactElement {
  const { t } = useTranslation('reminders');
  const { well, outline, text, warning } = usePalette();
  return (
    <Svg viewBox="-100 -100 200 200" width="100%" height="100%">
      <Circle r={98} fill={well} stroke={outline} />
      {TICKS.map((angle) => (
        <Line
          key={angle}
          y1={-98}
          y2={angle % 30 ? -94 : -90}
          stroke={outline}
          transform={`rotate(${angle})`}
        />
      ))}
      {POINTS.map((point, index) => (
        <G key={point} transform={`rotate(${index * 90}) translate(0 -80)`}>
          <Text
            y={4.5}
            fontSize={10}
            fontFamily="sans-serif"
            fontWeight="700"
            textAnchor="middle"
            fill={text}
          >
            {t(`qibla.points.${point}`)}
          </Text>
        </G>
      ))}
      <G transform={`rotate(${bearing})`}>
        <Path d="M0 -50 L8 0 H-8 Z" fill={warning} />
        <Path d="M0 34 L8 0 H-8 Z" fill={outline} />
        <G transform="translate(0 -62)">
          <Rect x={-7} y={-7} width={14} height={14} rx={1} fill="#111111" stroke={text} strokeWidth={0.8} />
          <Rect x={-6.6} y={-3.5} width={13.2} height={2} fill={warning} />
        </G>
      </G>
      <Circle r={4} fill={well} stroke={text} />
    </Svg>
  );
});

export function Dial({ bearing, heading }: { bearing: number; heading: number }): ReactElement {
  const { text } = usePalette();
  return (
    <View aria-hidden testID="qibla-dial" style={styles.dial}>
      <Svg width={20} height={14}>
        <Path d="M10 0 L20 14 H0 Z" fill={text} />
      </Svg>
      <View testID="qibla-rose" style={[styles.rose, { transform: [{ rotate: `${-heading}deg` }] }]}>
        <Rose bearing={bearing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: 4 },
  rose: { width: '100%', maxWidth: 300, aspectRatio: 1 },
});
