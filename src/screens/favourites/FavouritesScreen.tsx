// "Omiljeno": the favourite duas, dhikrs and recordings, and the bookmarked verses.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WithCatalog } from '../../ui/content/WithCatalog';
import { Screen } from '../../ui/Screen';
import { FavouritesList } from './FavouritesList';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen list title={t('more.Favourites')}>
      <WithCatalog>{(catalog) => <FavouritesList catalog={catalog} />}</WithCatalog>
    </Screen>
  );
}
