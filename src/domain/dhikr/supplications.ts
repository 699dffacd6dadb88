// The catalog's duas and dhikrs.
import type { ContentItem, ContentOf, DuaCategory } from '../catalog/content';

export type Supplication = ContentOf<'dua' | 'dhikr'>;

export const isSupplication = (item: ContentItem): item is Supplication =>
  item.type === 'dua' || item.type === 'dhikr';

export const supplicationsIn = (items: readonly ContentItem[], category: DuaCategory): Supplication[] =>
  items.filter(isSupplication).filter((item) => item.categories.includes(category));
