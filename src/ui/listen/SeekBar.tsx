// An item's position, slider and length. It is all that renders as the seconds pass.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/playback/format';
import { resumePosition } from '../../domain/playback/progress';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectNowPlaying } from '../../state/listening/nowPlaying';
import { player } from '../../state/listening/player';
import { selectProgress } from '../../state/listening/progress';
import { Slider } from '../Slider';
import { Text } from '../Text';

export function SeekBar({ id, durationSec }: { id: string; durationSec: number }): ReactElement {
  const { t } = useTranslation('listen');
  const dispatch = useAppDispatch();
  const [dragged, setDragged] = useState<number>();
  const positionSec = useAppSelector((state) => {
    const now = selectNowPlaying(state);
    return now.item?.id === id
      ? now.positionSec
      : Math.floor(resumePosition(selectProgress(state, id), durationSec));
  });
  const settle = (seconds: number): void =>
    void dispatch(player((engine) => engine.seekTo(seconds))).then(() => setDragged(undefined));
  return (
    <View style={styles.line}>
      <Text size="caption" testID="player-position" maxFontSizeMultiplier={1.4} style={styles.time}>
        {formatDuration(dragged ?? positionSec)}
      </Text>
      <View style={styles.slider}>
        <Slider
          label={t('player.position')}
          testID="player-seek"
          min={0}
          max={Math.floor(durationSec)}
          value={dragged ?? positionSec}
          onChange={setDragged}
          onSettle={settle}
        />
      </View>
      <Text size="caption" tone="soft" maxFontSizeMultiplier={1.4} style={styles.time}>
        {formatDuration(durationSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  slider: { flex: 1 },
  time: { minWidth: 36, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
