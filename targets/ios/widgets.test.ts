import config from '../../app.config';
import { DAY } from '../../src/domain/calendar/days';
import { countTap, dhikrChosen, resetCount } from '../../src/state/counter';
import { cityChosen } from '../../src/state/prayerSettings';
import { launch, MORNING, settle, textsOf } from '../testing/app';
import { draw, press, widgets } from './testing/widgetKit';
import { iosWidgets } from './widgets';

jest.mock('expo-widgets', () => jest.requireActual('./testing/widgetKit'));

const OPEN_APP = 'Otvori aplikaciju da se vaktija osvježi.';
const texts = (name, family = 'systemSmall') => textsOf(draw(name, family));
const configured = config.plugins
  .find(([name]) => name === 'expo-widgets')[1]
  .widgets.flatMap(({ name, ios }) => ios.supportedFamilies.map((family) => [name, family]));

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });
  widgets.clear();
});

test.each(configured)('%s draws as %s, also from its placeholder', async (name, family) => {
  await launch([iosWidgets]);
  expect(texts(name, family).join(' ')).toMatch(name === 'Counter' ? '0/33' : 'Podne 12:02');
  expect(textsOf(draw(name, family, widgets.get(name).initialProps))).toContain(
    name === 'Counter' ? '0/33' : OPEN_APP,
  );
});

test('the countdown runs by itself to the next prayer', async () => {
  await launch([iosWidgets]);
  const [, timer] = draw('NextPrayer', 'accessoryRectangular').props.children;
  expect(timer.props.timerInterval.upper).toBe(Date.parse('2027-02-10T12:02+01:00'));
  expect(timer.props.timerInterval.lower).toBeLessThan(MORNING);
});

test('with the app closed the times roll over for seven days, and then ask for the app', async () => {
  await launch([iosWidgets]);
  jest.setSystemTime(Date.parse('2027-02-16T23:00+01:00'));
  expect(texts('NextPrayer')).toEqual([expect.stringMatching(/^Zora 05:0\d$/), 'Sarajevo, 16. februar']);
  expect(texts('DayTimes', 'systemMedium')).toHaveLength(13);

  jest.setSystemTime(Date.parse('2027-02-17T00:00+01:00'));
  for (const name of ['NextPrayer', 'DayTimes']) {
    expect(texts(name)).toEqual([OPEN_APP]);
    expect(textsOf(draw(name, 'systemSmall', widgets.get(name).timeline[0].props))).toEqual([OPEN_APP]);
  }
});

test('without a city the widgets ask for one, and follow the choice', async () => {
  const { store } = await launch([iosWidgets], { cityId: null });
  expect(texts('NextPrayer')).toEqual(['Otvori aplikaciju i izaberi grad.']);
  store.dispatch(cityChosen({ cityId: 'berlin' }));
  await settle();
  expect(texts('NextPrayer')).toContain('Berlin, 10. februar');
});

test("the large widget shows the day's picks, and not on the next day", async () => {
  await launch([iosWidgets]);
  expect(texts('DayTimes', 'systemLarge')).toEqual(expect.arrayContaining(['Ajet dana', 'Zikr dana']));
  jest.setSystemTime(MORNING + DAY);
  expect(texts('DayTimes', 'systemLarge')).not.toContain('Ajet dana');
});

test('taps on the widget and in the app add up once, over returns and a restart', async () => {
  const app = await launch([iosWidgets]);
  press('Counter', 3);
  expect(texts('Counter')).toContain('3/33');

  await app.store.dispatch(countTap('subhanallah'));
  await app.bringToFront();
  await app.bringToFront();
  expect([await app.countOf(), texts('Counter')[1]]).toEqual([4, '4/33']);

  press('Counter', 2);
  const restarted = await launch([iosWidgets], { storage: app.storage });
  expect([await restarted.countOf(), texts('Counter')[1]]).toEqual([6, '6/33']);
});

test('taps stay with their dhikr, and a reset does not bring them back', async () => {
  const app = await launch([iosWidgets]);
  press('Counter', 2);
  app.store.dispatch(dhikrChosen({ id: 'own', name: 'Salavat', target: 10 }));
  await settle();
  press('Counter');
  await app.bringToFront();
  expect([await app.countOf(), await app.countOf('own')]).toEqual([2, 1]);

  await app.store.dispatch(resetCount('own'));
  await app.bringToFront();
  expect(texts('Counter').slice(0, 2)).toEqual(['Salavat', '0/10']);
});
