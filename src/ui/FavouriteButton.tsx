// The heart that adds a dua, dhikr or recording to the favourites, or takes it out.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { favouriteAdded, favouriteRemoved, selectIsFavourite, type Favourite } from '../state/favourites';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { IconButton } from './IconButton';

/** `title` tells a screen reader which of a list's hearts this is. */
export function FavouriteButton({ title, ...favourite }: Favourite & { title: string }): ReactElement {
  const { t } = useTranslation('dhikr');
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => selectIsFavourite(state, favourite));
  return (
    <IconButton
      icon={chosen ? 'heart' : 'heart-outline'}
      label={t(chosen ? 'favourites.remove' : 'favourites.add', { title })}
      testID={`favourite-${favourite.refId}`}
      onPress={() => dispatch((chosen ? favouriteRemoved : favouriteAdded)(favourite))}
    />
  );
}
