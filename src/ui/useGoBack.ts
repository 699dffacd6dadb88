// Leaves a screen. One that a link opened has nothing under it, so a tab takes its place.
import { useNavigation } from '@react-navigation/native';
import type { TabName } from './routes';

export function useGoBack(fallback: TabName = 'Home'): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs', params: { screen: fallback } }] });
  };
}
