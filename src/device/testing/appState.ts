// Plays the system's part in sending the app to the background and bringing it back.
import { AppState } from 'react-native';

export function fakeAppState() {
  const listeners = new Set<(status: string) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (status: 'active' | 'background') => listeners.forEach((listener) => listener(status));
}
