// "Nastavi čitanje" or "Nastavi slušanje": resumes the current place of a mode.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pageOf } from '../../domain/quran/pages';
import { FIRST_VERSE, refOf, surahOf, type VerseId } from '../../domain/quran/verses';
import { i18n } from '../../locale/i18n';
import { useAppSelector } from '../../state/hooks';
import { selectPlaces, type Mode } from '../../state/places';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useOpenReader } from './useOpenReader';

export const placeLabel = (verse: VerseId): string =>
  i18n.t('reader:place', { surah: surahOf(verse).name, ayah: refOf(verse).ayah, page: pageOf(verse) });

export function ContinuePlace({ mode }: { mode: Mode }): ReactElement {
  const { t } = useTranslation('reader');
  const { openAt } = useOpenReader();
  const saved = useAppSelector((state) => selectPlaces(state, mode)[0]?.verse);
  const verse = saved ?? FIRST_VERSE;
  return (
    <Card
      testID={mode === 'read' ? 'continue-reading' : 'continue-recitation'}
      onPress={() => openAt(verse, mode)}
      style={styles.card}
    >
      <Icon name={mode === 'read' ? 'book-outline' : 'headset-outline'} size={28} />
      <View style={styles.texts}>
        <Text size="label">{t(saved ? `continue.${mode}` : `begin.${mode}`)}</Text>
        <Text size="caption" tone="soft">
          {placeLabel(verse)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
});
