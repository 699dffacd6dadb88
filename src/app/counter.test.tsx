import { fireEvent, screen } from '@testing-library/react-native';
import { signalTarget } from '../device/haptics';
import { press } from '../ui/verse/testing/user';
import { renderApp } from './testing/renderApp';

jest.mock('../device/haptics', () => ({ signalTarget: jest.fn() }));
beforeEach(() => jest.mocked(signalTarget).mockClear());

const type = (testID: string, text: string) => fireEvent.changeText(screen.getByTestId(testID), text);
const value = () => screen.findByTestId('counter-value');

async function tap(times: number) {
  for (let n = 0; n < times; n++) await fireEvent.press(await screen.findByTestId('counter-tap'));
}

async function addDhikr(text: string, target: string) {
  await press('Novi zikr');
  await type('dhikr-text', text);
  await type('dhikr-target', target);
  await press('Sačuvaj');
}

test('the count runs on past the target, with a haptic for each round', async () => {
  await renderApp('/brojac');
  await addDhikr('Ja Latif', '3');
  await tap(2);
  expect(signalTarget).not.toHaveBeenCalled();
  await tap(5);
  expect(await value()).toHaveTextContent('7/3');
  expect(signalTarget).toHaveBeenCalledTimes(2);
});

test('a reset asks first', async () => {
  await renderApp('/brojac');
  await tap(2);
  await press('Vrati na nulu');
  await press('Odustani');
  expect(await value()).toHaveTextContent('2/33');
  await press('Vrati na nulu');
  await fireEvent.press(screen.getByTestId('dialog-confirm'));
  expect(await value()).toHaveTextContent('0/33');
});

test('a refused form names each cause and keeps what was typed', async () => {
  await renderApp('/brojac');
  await addDhikr('  ', '10000');
  expect(screen.getByText('Upiši tekst zikra.')).toBeOnTheScreen();
  expect(screen.getByText(/od 1 do 9.?999/)).toBeOnTheScreen();

  await type('dhikr-text', 'a'.repeat(501));
  await press('Sačuvaj');
  expect(screen.getByText(/najviše 500 znakova/)).toBeOnTheScreen();
  expect(screen.getByTestId('dhikr-text')).toHaveDisplayValue('a'.repeat(501));
  expect(screen.getByTestId('dhikr-target')).toHaveDisplayValue('10000');
});

test('typed text is not dropped without a question', async () => {
  await renderApp('/brojac');
  await press('Novi zikr');
  await type('dhikr-text', 'Ja Latif');
  await press('Odustani');
  expect(screen.getByText('Odbaciti unos?')).toBeOnTheScreen();
  await press('Odustani');
  expect(screen.getByTestId('dhikr-text')).toHaveDisplayValue('Ja Latif');
  await press('Odustani');
  await press('Odbaci');
  expect(screen.queryByTestId('dialog-close')).toBeNull();
});

test('an own dhikr can be chosen again, edited with its count kept, and deleted', async () => {
  const { storage, unmount } = await renderApp('/brojac');
  await addDhikr('<b>{{target}}</b>', '5');
  await tap(2);
  await press('Promijeni');
  await press('Elhamdulillah');
  expect(await value()).toHaveTextContent('0/33');
  await unmount();

  await renderApp('/brojac', storage);
  expect(await screen.findByTestId('counter-name')).toHaveTextContent('Elhamdulillah');
  await press('Promijeni');
  await press('<b>');
  await press('Uredi zikr');
  await type('dhikr-meaning', 'Moje značenje');
  await type('dhikr-target', '9');
  await press('Sačuvaj');
  expect(await value()).toHaveTextContent('2/9');
  expect(screen.getByText('Moje značenje')).toBeOnTheScreen();

  await press('Obriši zikr');
  await press('Obriši$');
  expect(screen.getByTestId('counter-name')).toHaveTextContent('Subhanallah');
  await press('Promijeni');
  await screen.findByText('Elhamdulillah');
  expect(screen.queryByText('Moji zikrovi')).toBeNull();
});

test('an own dhikr can be a favourite, is counted from there, and leaves the list when it is deleted', async () => {
  const { storage, unmount } = await renderApp('/brojac');
  await addDhikr('Ja Latif', '5');
  await tap(2);
  await press('Dodaj u omiljeno: Ja Latif');
  await addDhikr('Ja Rezzak', '7');
  await unmount();

  await renderApp('/omiljeno', storage);
  expect(await screen.findByTestId(/^item-/)).toHaveTextContent('Ja Latif');
  await press('Ja Latif');
  expect(await value()).toHaveTextContent('2/5');

  await press('Obriši zikr');
  await press('Obriši$');
  await press('Nazad');
  expect(await screen.findByText(/^Dodirni srce/)).toBeOnTheScreen();
});
