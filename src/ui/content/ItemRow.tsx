// A text of the catalog in a list. A dua or dhikr has its heart beside it.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ContentItem } from '../../domain/catalog/content';
import { isSupplication } from '../../domain/dhikr/supplications';
import { FavouriteButton } from '../FavouriteButton';
import { Row } from '../Row';
import { StarBadge } from '../StarBadge';

interface Props {
  item: ContentItem;
  /** Its place in a list whose order matters. */
  number?: number;
}

export function ItemRow({ item, number }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      title={item.title}
      detail={item.type === 'qa' ? undefined : item.body}
      leading={number !== undefined && <StarBadge number={number} />}
      trailing={
        isSupplication(item) ? (
          <FavouriteButton refType="content" refId={item.id} title={item.title} />
        ) : undefined
      }
      testID={`item-${item.id}`}
      onPress={() => navigation.navigate('ContentItem', { id: item.id })}
    />
  );
}
