// A verse among search results: its place, and an excerpt with the match marked.
import { memo, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { pageOf } from '../../domain/quran/pages';
import { verseKey, verseLabel, type VerseId } from '../../domain/quran/verses';
import { excerptOf, type Span } from '../../domain/search/highlight';
import { i18n } from '../../locale/i18n';
import { QuranText } from '../quran/QuranText';
import { Text } from '../Text';
import { themedStyles, usePalette } from '../theme/theme';
import { Touchable } from '../Touchable';

interface Props {
  verse: VerseId;
  title?: string;
  bosnian: string | undefined;
  /** Given when the match is in the Arabic; the translation then follows it, unmarked. */
  arabic?: string;
  spansIn?(verse: VerseId): Span[];
  onOpen(verse: VerseId): void;
}

const ARABIC_SIZE = 22;

export const VerseRow = memo(function VerseRow(props: Props): ReactElement {
  const { verse, title = verseLabel(verse), bosnian, arabic, spansIn, onOpen } = props;
  const styles = useStyles();
  const palette = usePalette();
  const spans = spansIn?.(verse) ?? [];
  return (
    <Touchable
      testID={`search-result-${verseKey(verse, '-')}`}
      onPress={() => onOpen(verse)}
      style={styles.row}
    >
      <View style={styles.place}>
        <Text size="label">{title}</Text>
        <Text size="caption" tone="soft">
          {i18n.t('search:verseDetail', { key: verseKey(verse), page: pageOf(verse) })}
        </Text>
      </View>
      {arabic !== undefined && (
        <NativeText accessibilityLanguage="ar" style={styles.arabic}>
          {excerptOf('arabic', arabic, spans).map(({ text, marked }, index) => (
            <QuranText
              key={index}
              testID={marked ? 'search-match' : undefined}
              text={text}
              size={ARABIC_SIZE}
              color={marked ? palette.warning : palette.text}
              style={[styles.inline, marked && styles.match]}
            />
          ))}
        </NativeText>
      )}
      {bosnian !== undefined && arabic !== undefined && (
        <Text size="caption" tone="soft" numberOfLines={2}>
          {bosnian}
        </Text>
      )}
      {bosnian !== undefined && arabic === undefined && (
        <Text style={styles.bosnian}>
          {excerptOf('bosnian', bosnian, spans).map(({ text, marked }, index) =>
            marked ? (
              <NativeText key={index} testID="search-match" style={[styles.match, styles.bold]}>
                {text}
              </NativeText>
            ) : (
              text
            ),
          )}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { gap: 4, paddingVertical: 12, borderBottomWidth: 1, borderColor: palette.line },
  place: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  bosnian: { fontSize: 15, lineHeight: 22 },
  arabic: { textAlign: 'right', writingDirection: 'rtl', paddingHorizontal: 6 },
  inline: { paddingHorizontal: 0 },
  match: { color: palette.warning, backgroundColor: palette.well },
  bold: { fontWeight: '700' },
}));
