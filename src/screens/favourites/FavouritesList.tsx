// The favourites in groups. One that the catalog no longer has stays stored, and is not shown.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import type { AudioItem, Catalog } from '../../domain/catalog/catalog';
import type { ContentItem } from '../../domain/catalog/content';
import type { VerseId } from '../../domain/quran/verses';
import { selectBookmarkedVerses, selectBookmarksLoaded } from '../../state/bookmarks';
import { selectFavourites, selectFavouritesLoaded, type Favourite } from '../../state/favourites';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { ItemRow } from '../../ui/content/ItemRow';
import { Loading } from '../../ui/content/Loading';
import { EmptyState } from '../../ui/EmptyState';
import { contentStyles } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BookmarkRow } from './BookmarkRow';
import { RecordingRow } from './RecordingRow';

type Entry = ContentItem | AudioItem | VerseId;

interface Group {
  key: 'dua' | 'dhikr' | 'audio' | 'verse';
  data: readonly Entry[];
}

function renderEntry({ item }: { item: Entry }): ReactElement {
  if (typeof item === 'number') return <BookmarkRow verse={item} />;
  return 'kind' in item ? <RecordingRow item={item} /> : <ItemRow item={item} />;
}

export function FavouritesList({ catalog }: { catalog: Catalog }): ReactElement {
  const { t } = useTranslation('dhikr');
  const navigation = useNavigation();
  const favourites = useAppSelector(selectFavourites);
  const verses = useAppSelector(selectBookmarkedVerses);
  const loaded = useAppSelector((state) => selectFavouritesLoaded(state) && selectBookmarksLoaded(state));

  const among = <Item extends { id: string }>(items: Item[], type: Favourite['refType']): Item[] =>
    favourites
      .filter(({ refType }) => refType === type)
      .flatMap(({ refId }) => items.find(({ id }) => id === refId) ?? []);
  const texts = among(catalog.content, 'content');
  const groups: Group[] = [
    { key: 'dua', data: texts.filter(({ type }) => type === 'dua') },
    { key: 'dhikr', data: texts.filter(({ type }) => type === 'dhikr') },
    { key: 'audio', data: among(catalog.audio, 'audio') },
    { key: 'verse', data: verses },
  ];

  return (
    <SectionList
      sections={groups.filter(({ data }) => data.length > 0)}
      keyExtractor={(entry) => (typeof entry === 'number' ? String(entry) : entry.id)}
      renderItem={renderEntry}
      renderSectionHeader={({ section }) => (
        <Text role="heading" aria-level={2} size="title" style={styles.heading}>
          {t(`favourites.groups.${section.key}`)}
        </Text>
      )}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentStyles.list}
      ListEmptyComponent={
        loaded ? (
          <EmptyState icon="heart-outline" message={t('favourites.empty')}>
            <Button
              primary
              label={t('favourites.browse')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Dhikr' }, { pop: true })}
            />
          </EmptyState>
        ) : (
          <Loading />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 16, paddingBottom: 4 } });
