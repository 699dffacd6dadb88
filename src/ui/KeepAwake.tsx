// Keeps the screen on while the screen that holds it has the focus.
import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

const quietly = { suppressDeactivateWarnings: true };

function Awake(): null {
  useKeepAwake(undefined, quietly);
  return null;
}

export function KeepAwake(): ReactElement | null {
  return useIsFocused() ? <Awake /> : null;
}
