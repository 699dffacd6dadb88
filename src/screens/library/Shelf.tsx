// One tab of the library, as a list that draws only the rows in sight.
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useOffline } from '../../device/network';
import type { AudioItem, Catalog, Series } from '../../domain/catalog/catalog';
import { recitersFrom, type Reciter } from '../../domain/playback/library';
import { searchShelf } from '../../domain/playback/search';
import { useAppSelector } from '../../state/hooks';
import { selectListening } from '../../state/listening/queue';
import { EmptyState } from '../../ui/EmptyState';
import { AudioRow } from '../../ui/listen/AudioRow';
import { contentStyles } from '../../ui/Screen';
import { NoRecordings } from './NoRecordings';
import { ReciterPicker } from './ReciterPicker';
import { SeriesRow } from './SeriesRow';

export const SHELVES = ['recitation', 'lecture', 'series', 'ilahija'] as const;
export type ShelfName = (typeof SHELVES)[number];

interface Props {
  catalog: Catalog;
  name: ShelfName;
  query: string;
}

/** A search among the series finds their episodes too. */
function entriesOf({ catalog, name, query }: Props, reciter: Reciter | undefined): (AudioItem | Series)[] {
  if (name === 'recitation') return reciter?.surahs ?? [];
  if (name !== 'series') return catalog.audio.filter(({ kind }) => kind === name);
  return [
    ...catalog.series,
    ...(query.trim() ? catalog.audio.filter(({ kind }) => kind === 'series_ep') : []),
  ];
}

export function Shelf({ catalog, name, query }: Props): ReactElement {
  const { t } = useTranslation('listen');
  const offline = useOffline();
  const reciter = useAppSelector((state) => recitersFrom(catalog, selectListening(state).reciterId)[0]);
  const all = useMemo(() => entriesOf({ catalog, name, query }, reciter), [catalog, name, query, reciter]);
  const found = useMemo(() => searchShelf(all, query), [all, query]);
  return (
    <FlatList
      data={found}
      extraData={offline}
      keyExtractor={(entry) => ('kind' in entry ? entry.id : `series/${entry.id}`)}
      renderItem={({ item }) =>
        'kind' in item ? <AudioRow item={item} offline={offline} /> : <SeriesRow series={item} />
      }
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.list}
      ListHeaderComponent={
        name === 'recitation' && reciter ? <ReciterPicker catalog={catalog} chosen={reciter} /> : undefined
      }
      ListEmptyComponent={
        all.length > 0 ? (
          <EmptyState icon="search-outline" message={t('library.noMatch')} />
        ) : (
          <NoRecordings offline={offline} />
        )
      }
    />
  );
}
