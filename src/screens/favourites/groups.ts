// Sorts the favourites into groups. One that the catalog no longer has stays stored, and is not shown.
import type { AudioItem, Catalog } from '../../domain/catalog/catalog';
import type { ContentItem } from '../../domain/catalog/content';
import { isSupplication } from '../../domain/dhikr/supplications';
import type { VerseId } from '../../domain/quran/verses';
import type { Favourite } from '../../state/favourites';

/** A string is the id of a dhikr that the user wrote. */
export type Entry = ContentItem | AudioItem | VerseId | string;

export interface Group {
  key: 'dua' | 'dhikr' | 'audio' | 'verse';
  data: readonly Entry[];
}

const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

/** Only the groups that hold something. */
export function groupFavourites(favourites: Favourite[], verses: VerseId[], catalog: Catalog): Group[] {
  const [texts, recordings] = [byId(catalog.content), byId(catalog.audio)];
  const groups = { dua: [] as Entry[], dhikr: [] as Entry[], audio: [] as Entry[], verse: verses };
  for (const { refType, refId } of favourites) {
    const [text, recording] = [texts.get(refId), recordings.get(refId)];
    if (refType === 'custom') groups.dhikr.push(refId);
    if (refType === 'audio' && recording) groups.audio.push(recording);
    if (refType === 'content' && text && isSupplication(text)) groups[text.type].push(text);
  }
  return (['dua', 'dhikr', 'audio', 'verse'] as const)
    .map((key) => ({ key, data: groups[key] }))
    .filter(({ data }) => data.length > 0);
}
