import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { renderApp } from '../../app/testing/renderApp';
import { cityChosen, selectPrayerSettings } from '../../state/prayerSettings';
import { Today } from './Today';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('./Today', () => ({ Today: jest.fn(jest.requireActual('./Today').Today) }));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-06T16:29:50+01:00') }));
afterEach(() => jest.useRealTimers());

const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

describe('the location', () => {
  async function askLocation(position, granted = true) {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.getCurrentPositionAsync.mockImplementation(position);
    const app = await renderApp('/');
    await fireEvent.press(await screen.findByText('Koristi lokaciju'));
    return app;
  }
  const at = (latitude, longitude) => async () => ({ coords: { latitude, longitude } });

  test('chooses the nearest city', async () => {
    const { store } = await askLocation(at(44.54, 18.68));
    await fireEvent.press(await screen.findByTestId('onboarding-done'));
    expect(selectPrayerSettings(store.getState())).toMatchObject({ cityId: 'tuzla', useLocation: true });
  });

  test('asks before it chooses a city far away', async () => {
    await askLocation(at(38.72, -9.14));
    expect(await screen.findByText(/Najbliži grad s popisa je Madrid, oko 50\d km/)).toBeOnTheScreen();
    await fireEvent.press(screen.getByText('Ipak izaberi taj grad'));
    expect(screen.getByTestId('onboarding-done')).toBeOnTheScreen();
  });

  test.each([
    ['is denied', at(0, 0), false, /nije dozvoljen/],
    ['fails', () => Promise.reject(new Error('off')), true, /nije pronađena/],
    ['never comes', () => new Promise(() => {}), true, /nije pronađena/],
  ])('leaves the list with a message when it %s', async (_, position, granted, message) => {
    await askLocation(position, granted);
    await pass(20_000);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Sarajevo')).toBeOnTheScreen();
  });

  test('does not replace a city picked by hand while it was awaited', async () => {
    let arrive;
    await askLocation(() => new Promise((resolve) => (arrive = resolve)));
    await fireEvent.press(screen.getByText('Mostar'));
    await act(async () => arrive(await at(44.54, 18.68)()));
    expect(screen.getByText('Mostar')).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  async function openHome() {
    const { store } = await renderApp('/');
    await act(() => store.dispatch(cityChosen({ cityId: 'sarajevo' })));
    await screen.findByTestId('countdown');
  }
  const jumpTo = async (time) => {
    jest.setSystemTime(Date.parse(`${time}+01:00`) - 1000);
    await pass(1000);
  };
  const shown = () => ['next-prayer', 'countdown'].map((id) => screen.getByTestId(id).props.children);

  test('ticks without rendering what is around it, then turns to the next prayer', async () => {
    await openHome();
    await jumpTo('2027-01-06T16:29:55');
    expect(shown()).toEqual(['Akšam za', '00:00:05']);
    Today.mockClear();
    await pass(4000);
    expect(shown()).toEqual(['Akšam za', '00:00:01']);
    expect(Today).not.toHaveBeenCalled();
    await pass(1000);
    expect(shown()[0]).toBe('Jacija za');
  });

  test('is right after midnight, a long sleep and a clock set back', async () => {
    await openHome();
    await jumpTo('2027-01-06T23:59:59');
    expect(screen.getByText(/^sutra u 05:3\d$/)).toBeOnTheScreen();
    await pass(1000);
    expect(screen.getByText('četvrtak, 7. januar 2027.')).toBeOnTheScreen();
    await jumpTo('2027-02-08T17:00:00');
    expect(shown()).toEqual(['Akšam za', '00:12:00']);
    await jumpTo('2027-01-06T11:00:00');
    expect(shown()).toEqual(['Podne za', '00:53:00']);
  });
});
