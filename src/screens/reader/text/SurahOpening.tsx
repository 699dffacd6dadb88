// The band that opens a surah, between rounded page edges, and the basmala under it.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BASMALA, BASMALA_TRANSLATION, hasBasmalaHeading, type Surah } from '../../../domain/quran/verses';
import { i18n } from '../../../locale/i18n';
import type { ReadingSettings } from '../../../state/readingSettings';
import { QuranText } from '../../../ui/quran/QuranText';
import { Text } from '../../../ui/Text';
import { gradientOf, themedStyles, usePalette } from '../../../ui/theme/theme';

interface Props {
  surah: Surah;
  settings: ReadingSettings;
  /** It is the first thing on its page, right under the header. */
  atTop: boolean;
}

export const OPENING_HEIGHT = 130;

export const SurahOpening = memo(function SurahOpening({ surah, settings, atTop }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const detail = [
    surah.meaning,
    i18n.t(surah.meccan ? 'reader:meccan' : 'reader:medinan'),
    i18n.t('verses', { count: surah.length }),
  ];
  return (
    <>
      <View testID={`surah-band-${surah.number}`} style={styles.band}>
        {!atTop && <View style={styles.edgeAbove} />}
        <View style={styles.names}>
          <View style={styles.bosnian}>
            <Text
              role="heading"
              size="title"
              maxFontSizeMultiplier={1.4}
            >{`${surah.number}. ${surah.name}`}</Text>
            <Text size="caption" maxFontSizeMultiplier={1.4}>
              {detail.join(' · ')}
            </Text>
          </View>
          <QuranText text={surah.arabicName} size={26} color={palette.text} maxFontSizeMultiplier={1.2} />
        </View>
        <View style={styles.edgeBelow} />
      </View>
      {hasBasmalaHeading(surah) &&
        (settings.shown === 'translation' ? (
          <Text
            centered
            testID={`basmala-${surah.number}`}
            style={{
              color: palette.accentInk,
              fontSize: settings.translationSize,
              lineHeight: settings.translationSize * 2,
            }}
          >
            {BASMALA_TRANSLATION}
          </Text>
        ) : (
          <QuranText
            testID={`basmala-${surah.number}`}
            text={BASMALA}
            size={settings.arabicSize}
            color={palette.accentInk}
            style={styles.basmala}
          />
        ))}
    </>
  );
});

const EDGE = 22;

const useStyles = themedStyles((palette) => ({
  band: gradientOf(palette),
  names: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 20, paddingVertical: 8 },
  bosnian: { flex: 1, gap: 2 },
  edgeAbove: {
    height: EDGE,
    marginTop: -1,
    borderBottomLeftRadius: EDGE,
    borderBottomRightRadius: EDGE,
    backgroundColor: palette.list,
  },
  edgeBelow: {
    height: EDGE,
    marginBottom: -1,
    borderTopLeftRadius: EDGE,
    borderTopRightRadius: EDGE,
    backgroundColor: palette.list,
  },
  basmala: { textAlign: 'center' },
}));
