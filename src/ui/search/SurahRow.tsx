// A surah in the index or among search results: number, names, length and origin.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import ornaments from '../../../generated/ornaments/characters.json';
import type { Surah, VerseId } from '../../domain/quran/verses';
import { i18n } from '../../locale/i18n';
import { QuranText } from '../quran/QuranText';
import { StarBadge } from '../StarBadge';
import { Text } from '../Text';
import { themedStyles, usePalette } from '../theme/theme';
import { Touchable } from '../Touchable';

interface Props {
  surah: Surah;
  onOpen(verse: VerseId): void;
}

export const SurahRow = memo(function SurahRow({ surah, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { number, name, meaning, meccan } = surah;
  const length = i18n.t('verses', { count: surah.length });
  return (
    <Touchable testID={`surah-${number}`} onPress={() => onOpen(surah.first)} style={styles.row}>
      <StarBadge number={number} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text size="label">{name}</Text>
          <QuranText
            text={surah.arabicName}
            size={19}
            color={usePalette().text}
            maxFontSizeMultiplier={1.5}
            style={styles.arabic}
          />
        </View>
        <View style={styles.line}>
          <Text size="caption" tone="soft" style={styles.meaning}>
            {meaning}
          </Text>
          <Text size="caption" tone="soft">
            {length}
          </Text>
        </View>
      </View>
      <Text
        role="img"
        aria-label={i18n.t(meccan ? 'search:meccan' : 'search:medinan')}
        allowFontScaling={false}
        style={styles.origin}
      >
        {meccan ? ornaments.kaaba : ornaments.mosque}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 70,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  texts: { flex: 1 },
  // With large system text the second half of a line drops below the first.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  arabic: { marginVertical: -5, marginRight: -6 },
  origin: { fontFamily: 'Ornaments', fontSize: 30, lineHeight: 30, includeFontPadding: false },
  meaning: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));
