// A favourite recording. A tap plays it and opens the Player.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { AudioItem } from '../../domain/catalog/catalog';
import { authorOf } from '../../domain/playback/library';
import { useAppDispatch } from '../../state/hooks';
import { playItem } from '../../state/listening/player';
import { FavouriteButton } from '../../ui/FavouriteButton';
import { Row } from '../../ui/Row';

export function RecordingRow({ item }: { item: AudioItem }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const play = (): void => {
    void dispatch(playItem(item.id));
    navigation.navigate('Player');
  };
  return (
    <Row
      title={item.title}
      detail={authorOf(item)}
      testID={`recording-${item.id}`}
      onPress={play}
      trailing={<FavouriteButton refType="audio" refId={item.id} title={item.title} />}
    />
  );
}
