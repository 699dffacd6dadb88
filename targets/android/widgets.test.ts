import { requestWidgetUpdate } from 'react-native-android-widget';
import config from '../../app.config';
import { DAY } from '../../src/domain/calendar/days';
import { countTap, dhikrChosen } from '../../src/state/counter';
import { cityChosen } from '../../src/state/prayerSettings';
import { createStore } from '../../src/state/store';
import { takeSnapshot } from '../../src/state/widgetSnapshot';
import { launch, MORNING, settle, textsOf } from '../testing/app';
import { layouts } from './layouts';
import { androidWidgets, handleWidgetTask } from './widgets';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

// The library's own conversion to what its Java draws.
const { buildWidgetTree } = jest.requireActual(
  '../../node_modules/react-native-android-widget/src/api/build-widget-tree',
);

async function runTask(store, widgetName, click?) {
  const renderWidget = jest.fn();
  const widgetAction = click ? 'WIDGET_CLICK' : 'WIDGET_UPDATE';
  await handleWidgetTask(store, { ...click, widgetAction, widgetInfo: { widgetName }, renderWidget });
  return buildWidgetTree(renderWidget.mock.lastCall[0]);
}

beforeEach(() => jest.useFakeTimers({ now: MORNING }));

test('every configured widget has a layout', () => {
  const [, { widgets }] = config.plugins.find(([name]) => name === 'react-native-android-widget');
  expect(widgets.map(({ name }) => name)).toEqual(Object.keys(layouts));
});

test('the next prayer shows clock times and no countdown, and a tap opens the app', async () => {
  const { store } = await launch([]);
  const tree = await runTask(store, 'NextPrayer');
  expect(textsOf(tree)).toEqual(['Sarajevo, 10. februar', 'Podne', '12:02', 'zatim Ikindija u 14:44']);
  expect(tree.props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: 'kuranivaktija://' } });
});

test('a redraw with the app closed for a month shows that day', async () => {
  const { storage } = await launch([]);
  jest.setSystemTime(Date.parse('2027-03-28T10:00+02:00'));
  const texts = textsOf(await runTask(createStore(storage), 'DayTimes'));
  expect(texts).toHaveLength(13);
  expect(texts.join(' ')).toMatch(/^Sarajevo, 28\. mart Zora .* Podne 12:53 /);
});

test('a snapshot that has run out shows no times', async () => {
  const snapshot = await takeSnapshot((await launch([])).store);
  for (const name of ['NextPrayer', 'DayTimes']) {
    const tree = buildWidgetTree(layouts[name](snapshot, MORNING + 7 * DAY));
    expect(textsOf(tree)).toEqual(['Otvori aplikaciju da se vaktija osvježi.']);
  }
});

test('quick taps that wake the app are all counted, on the dhikr that the widget showed', async () => {
  const app = await launch([]);
  const { props: click } = await runTask(app.store, 'Counter');
  app.store.dispatch(dhikrChosen({ id: 'own', name: 'Salavat', target: 10 }));
  await settle();

  const woken = createStore(app.storage);
  const trees = await Promise.all([1, 2, 3, 4, 5].map(() => runTask(woken, 'Counter', click)));
  expect(textsOf(trees[4]).slice(0, 2)).toEqual(['Salavat', '0/10']);
  expect(await (await launch([], { storage: app.storage })).countOf()).toBe(5);
});

test('a count redraws the counter alone, and a new city all three', async () => {
  const { store } = await launch([androidWidgets]);
  const redrawnBy = async (action) => {
    requestWidgetUpdate.mockClear();
    await store.dispatch(action);
    await settle();
    return requestWidgetUpdate.mock.calls.map(([{ renderWidget }]) =>
      textsOf(buildWidgetTree(renderWidget())),
    );
  };
  expect(await redrawnBy(countTap('subhanallah'))).toEqual([['Subhanallah', '1/33', 'Dodirni da brojiš']]);
  expect((await redrawnBy(cityChosen({ cityId: 'berlin' }))).map(([first]) => first)).toEqual([
    'Berlin, 10. februar',
    'Berlin, 10. februar',
    'Subhanallah',
  ]);
});
