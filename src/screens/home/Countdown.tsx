// The time left until a moment. It alone renders every second.
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MINUTE } from '../../domain/calendar/days';
import { formatCountdown } from '../../domain/calendar/format';
import { Text } from '../../ui/Text';
import { useClock } from '../../ui/useClock';

export function Countdown({ until }: { until: number }): ReactElement {
  // Home stays mounted under other screens, where once a minute is enough.
  const step = useIsFocused() ? 1000 : MINUTE;
  const left = useClock((now) => formatCountdown(until - now + (now % step)));
  return (
    <Text
      testID="countdown"
      role="timer"
      size="display"
      centered
      maxFontSizeMultiplier={1.2}
      style={styles.digits}
    >
      {left}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontSize: 52 } });
