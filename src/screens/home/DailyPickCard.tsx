// One daily pick on Home: its Bosnian text and its source.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { loadVerse } from '../../device/quranText';
import { passageRange, type ContentItem } from '../../domain/catalog/content';
import type { PickType } from '../../domain/dhikr/picks';
import { hadithSource, passageLabel } from '../../domain/dhikr/references';
import { isSupplication } from '../../domain/dhikr/supplications';
import { versesIn } from '../../domain/quran/verses';
import { Card } from '../../ui/Card';
import { LoadFailed } from '../../ui/LoadFailed';
import { Text } from '../../ui/Text';
import { useLoaded } from '../../ui/useLoaded';

async function loadText(item: ContentItem): Promise<string> {
  if (!('verses' in item && item.verses)) return ('meaning' in item && item.meaning) || item.body;
  const verses = await Promise.all(versesIn(passageRange(item.verses)).map(loadVerse));
  return verses.map((verse) => verse.bosnian).join(' ');
}

function sourceOf(item: ContentItem): string | undefined {
  if (item.type === 'ayah') return passageLabel(item.verses);
  if (item.type === 'hadith') return hadithSource(item);
  return isSupplication(item) ? `${item.title} · ${item.source}` : undefined;
}

export function DailyPickCard({ type, item }: { type: PickType; item: ContentItem }): ReactElement {
  const { t } = useTranslation('dhikr');
  const navigation = useNavigation();
  const { value: text, retry } = useLoaded(item, loadText);
  if (retry) return <LoadFailed retry={retry} />;
  return (
    <Card onPress={() => navigation.navigate('DailyPick', { type })}>
      <Text size="label">{t(`daily.${type}`)}</Text>
      {text !== undefined && (
        <Text numberOfLines={6} testID={`daily-${type}`}>
          {text}
        </Text>
      )}
      <Text size="caption" tone="soft">
        {sourceOf(item)}
      </Text>
    </Card>
  );
}
