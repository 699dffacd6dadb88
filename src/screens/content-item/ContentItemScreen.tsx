// A dua, hadith, lesson or any other text of the catalog, by its id.
import type { ReactElement } from 'react';
import { ItemScreen } from '../../ui/content/ItemScreen';
import type { ScreenProps } from '../../ui/routes';
import { useLoadedCatalog } from '../../ui/useCatalog';

export function ContentItemScreen({ route }: ScreenProps<'ContentItem'>): ReactElement {
  const { value: catalog, retry } = useLoadedCatalog();
  const value = catalog && (catalog.content.find((item) => item.id === route.params.id) ?? null);
  return <ItemScreen item={{ value, retry }} />;
}
