// A slider over whole numbers, in the theme's colours.
import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH, usePalette } from './theme/theme';

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** The minimum is at the right, as page 1 is in a mushaf. */
  inverted?: boolean;
  /** While the thumb moves. */
  onChange?(value: number): void;
  /** When it is let go. */
  onSettle?(value: number): void;
  testID?: string;
}

export function Slider({ label, min, max, onChange, onSettle, ...rest }: SliderProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeSlider
      {...rest}
      accessibilityLabel={label}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onChange}
      onSlidingComplete={onSettle}
      minimumTrackTintColor={palette.chosen}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.chosen}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH } });
