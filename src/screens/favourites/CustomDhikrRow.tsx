// A favourite dhikr that the user wrote. A tap starts counting it.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listedName } from '../../domain/dhikr/custom';
import { dhikrChosen } from '../../state/counter';
import { countedCustom, customDhikrs } from '../../state/customDhikrs';
import { useAppDispatch, useRecord } from '../../state/hooks';
import { FavouriteButton } from '../../ui/FavouriteButton';
import { Row } from '../../ui/Row';

export function CustomDhikrRow({ id }: { id: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dhikr = useRecord(customDhikrs, id);
  if (!dhikr) return null;

  const title = listedName(dhikr.text);
  const count = (): void => {
    dispatch(dhikrChosen(countedCustom(id, dhikr)));
    navigation.navigate('Counter');
  };
  return (
    <Row
      title={title}
      detail={listedName(dhikr.meaning)}
      testID={`item-${id}`}
      onPress={count}
      trailing={<FavouriteButton refType="custom" refId={id} title={title} />}
    />
  );
}
