import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { linking } from './links';
import { routes } from './routes';
import { screenLinks } from './testing/screenLinks';

test('the links that the walk and the benchmark follow reach every screen', () => {
  const reached = screenLinks.map(
    ({ link }) => findFocusedRoute(getStateFromPath(link, linking.config)!)?.name,
  );
  expect(new Set(reached)).toEqual(new Set(Object.keys(routes)));
});
