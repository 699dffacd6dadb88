// A slider over whole numbers, in the theme's colours.
import NativeSlider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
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
  const held = useRef(false);
  return (
    <NativeSlider
      {...rest}
      accessibilityLabel={label}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onSlidingStart={() => (held.current = true)}
      onValueChange={(value) => {
        onChange?.(value);
        // A screen reader steps the value without ever holding or releasing the thumb.
        if (!held.current) onSettle?.(value);
      }}
      onSlidingComplete={(value) => {
        held.current = false;
        onSettle?.(value);
      }}
      minimumTrackTintColor={palette.chosen}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.chosen}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH } });
