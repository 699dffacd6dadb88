// Renders the whole app at a link. Pass an earlier run's storage to simulate a restart.
import { getStateFromPath } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { memoryStorage } from '../../device/testing/memoryStorage';
import { openStore } from '../../state/testing/openStore';
import { App } from '../App';
import { linking } from '../links';

export async function renderApp(link: string, storage = memoryStorage()) {
  const { store } = await openStore(storage);
  const view = await render(<App store={store} initialState={getStateFromPath(link, linking.config)} />);
  return { store, storage, unmount: view.unmount };
}
