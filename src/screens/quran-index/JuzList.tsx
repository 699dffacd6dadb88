// The 30 juz. Each row opens into one chip for every surah that it touches.
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { findJuz, JUZ_COUNT, splitBySurah } from '../../domain/quran/pages';
import { refOf, type VerseId } from '../../domain/quran/verses';
import { i18n } from '../../locale/i18n';
import { Icon } from '../../ui/Icon';
import { placeLabel } from '../../ui/quran/ContinuePlace';
import { useOpenReader } from '../../ui/quran/useOpenReader';
import { StarBadge } from '../../ui/StarBadge';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

export const JuzList = memo(function JuzList(): ReactElement {
  const { openAt } = useOpenReader();
  return (
    <>
      {Array.from({ length: JUZ_COUNT }, (_, index) => (
        <JuzRow key={index} number={index + 1} onOpen={openAt} />
      ))}
    </>
  );
});

function JuzRow({ number, onOpen }: { number: number; onOpen(verse: VerseId): void }): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const range = findJuz(number)!;
  return (
    <View style={styles.juz}>
      <Touchable
        testID={`juz-${number}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <StarBadge number={number} />
        <View style={styles.texts}>
          <Text size="label">{i18n.t('search:juz', { number })}</Text>
          <Text size="caption" tone="soft">
            {placeLabel(range.first)}
          </Text>
        </View>
        <Icon name={open ? 'chevron-down' : 'chevron-forward'} />
      </Touchable>
      {open && (
        <View style={styles.chips}>
          {splitBySurah(range).map(({ surah, first, last }) => (
            <Touchable
              key={surah.number}
              testID={`juz-${number}-surah-${surah.number}`}
              onPress={() => onOpen(first)}
              style={styles.chip}
            >
              <Text>{`${surah.name} (${refOf(first).ayah}–${refOf(last).ayah})`}</Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  juz: { borderBottomWidth: 1, borderColor: palette.line },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 69, paddingVertical: 6 },
  texts: { flex: 1, gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingBottom: 14 },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
