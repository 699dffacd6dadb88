// The audio bar: a slider over what is playing, with previous, play and next.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectNowPlaying, type Heard } from '../../state/listening/nowPlaying';
import { player } from '../../state/listening/player';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CONTENT_WIDTH, themedStyles } from '../theme/theme';
import { Touchable } from '../Touchable';
import { PlayButton, StepButton } from './buttons';
import { ProblemLine } from './ProblemLine';
import { SeekBar } from './SeekBar';
import { useCaption } from './useCaption';

function Controls({ item }: { item: Heard }): ReactElement {
  const { t } = useTranslation('listen');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const caption = useCaption(item.author);
  const { width, height } = useWindowDimensions();
  // On a phone held sideways a second line would leave no room for the list above.
  const oneLine = width > height && height < 480;
  const half = [styles.line, oneLine && styles.wide];
  return (
    <View style={oneLine && styles.oneLine}>
      <View style={half}>
        <View style={styles.wide}>
          <SeekBar id={item.id} durationSec={item.durationSec} />
        </View>
        <IconButton
          icon="close"
          label={t('player.close')}
          testID="player-close"
          onPress={() => dispatch(player((engine) => engine.close()))}
        />
      </View>
      <View style={half}>
        <Touchable
          aria-label={t('player.open', { title: item.title })}
          testID="open-player"
          onPress={() => navigation.navigate('Player', undefined, { pop: true })}
          style={styles.wide}
        >
          <Text size="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {item.title}
          </Text>
          {caption ? (
            <Text size="caption" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {caption}
            </Text>
          ) : null}
        </Touchable>
        <StepButton direction={-1} />
        <PlayButton size={48} />
        <StepButton direction={1} />
      </View>
    </View>
  );
}

export function AudioBar(): ReactElement {
  const styles = useStyles();
  const item = useAppSelector((state) => selectNowPlaying(state).item);
  return (
    <View testID="audio-bar" style={styles.bar}>
      <ProblemLine />
      {item && <Controls item={item} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingLeft: 20,
    paddingRight: 10,
    paddingBottom: 6,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    borderColor: palette.outline,
    backgroundColor: palette.well,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  oneLine: { flexDirection: 'row-reverse', gap: 8, paddingTop: 6 },
  wide: { flex: 1 },
}));
