// Selects state that changes while another screen covers this one, without re-rendering until it is back.
import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../state/hooks';
import type { RootState } from '../state/types';

const unchanged = (): boolean => true;

export function useFocusedSelector<T>(select: (state: RootState) => T): T {
  return useAppSelector(select, useIsFocused() ? Object.is : unchanged);
}
