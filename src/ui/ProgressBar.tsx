// A thin bar filled to a share between 0 and 1.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from './theme/theme';

export function ProgressBar({ share, label }: { share: number; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: palette.well },
  fill: { height: 8, borderRadius: 4, backgroundColor: palette.chosen },
}));
