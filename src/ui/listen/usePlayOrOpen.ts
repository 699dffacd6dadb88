// What a tap on a recording does: plays it, or opens the Player if it is playing already.
import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../state/hooks';
import { selectNowPlaying } from '../../state/listening/nowPlaying';
import { playItem } from '../../state/listening/player';

export function usePlayOrOpen(id: string): () => void {
  const store = useAppStore();
  const navigation = useNavigation();
  return () => {
    const { item, status } = selectNowPlaying(store.getState());
    if (item?.id === id && status !== 'paused') navigation.navigate('Player');
    else void store.dispatch(playItem(id));
  };
}
