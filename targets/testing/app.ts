// Runs the app's side of the widgets on a fake clock, in Sarajevo on the morning of 10 February 2027.
import { AppState } from 'react-native';
import { fakeAppState } from '../../src/device/testing/appState';
import { localDay } from '../../src/domain/calendar/days';
import { counts, selectCount } from '../../src/state/counter';
import { selectDailyPicks } from '../../src/state/dailyPicks';
import { cityChosen } from '../../src/state/prayerSettings';
import { openStore } from '../../src/state/testing/openStore';
import { whenState } from '../../src/state/watch';
import { syncWidgets } from '../../src/state/widgetSync';

export const MORNING = Date.parse('2027-02-10T10:00+01:00');

/** Lets the state and the surfaces finish. */
export const settle = () => jest.advanceTimersByTimeAsync(50);

export async function launch(surfaces, { storage = undefined, cityId = 'sarajevo', status = 'active' } = {}) {
  AppState.currentState = status;
  const setAppState = fakeAppState();
  const app = await openStore(storage);
  if (cityId) app.store.dispatch(cityChosen({ cityId }));
  syncWidgets(app.store, surfaces);
  if (status === 'active')
    await whenState(app.store, (state) => Boolean(selectDailyPicks(state, localDay())));
  await settle();
  return {
    ...app,
    async bringToFront() {
      setAppState('active');
      await settle();
    },
    async countOf(id = 'subhanallah') {
      await app.store.dispatch(counts.load(id));
      return selectCount(app.store.getState(), id).count;
    },
  };
}

/** Every text in a widget's tree, in order. */
export const textsOf = (node) =>
  [node]
    .flat(Infinity)
    .filter(Boolean)
    .flatMap(({ props, children }) => props.text ?? textsOf(children ?? props.children));
