import { screen } from '@testing-library/react-native';
import { renderApp } from './testing/renderApp';

test('a link to nothing says so', async () => {
  await renderApp('/nema/ovoga');
  expect(await screen.findByText('Ovaj link ne vodi nigdje u aplikaciji.')).toBeOnTheScreen();
});
