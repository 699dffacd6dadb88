import { DAY, daysFrom, MINUTE } from '../calendar/days';
import { clockIn, dayIn } from '../calendar/zones';
import { CITIES } from './cities';
import { fastingDay } from './fast';
import { clocksOn, setupOf } from './testing/setups';
import { nextPrayer, timesAfter, timesOn } from './times';

/** The times that are out of order, off a whole minute or the right day, or far from the day before's. */
function faultsOf(setup, days) {
  const faults = [];
  let last = 0;
  let before;
  for (const day of days) {
    const times = timesOn(setup, day);
    for (const { prayer, at } of Object.values(times)) {
      const drift = before ? Math.abs(at - before[prayer].at - DAY) : 0;
      if (!(at > last) || at % MINUTE !== 0 || drift > 12 * MINUTE)
        faults.push(`${setup.city.id} ${day} ${prayer}`);
      last = at;
    }
    if (dayIn(times.dhuhr.at, setup.city.tz) !== day) faults.push(`${setup.city.id} ${day}`);
    before = times;
  }
  return faults;
}

const leapYear = daysFrom('2028-01-01', 366);

test('every city has six valid, ordered times on every day of a leap year', () => {
  expect(CITIES.flatMap(({ id }) => faultsOf(setupOf(id), leapYear))).toEqual([]);
}, 300_000);

test.each([
  { fajrAngle: 20, ishaAngle: 20, asrFactor: 2 },
  { fajrAngle: 10, ishaAngle: 10, asrFactor: 1 },
])('the times stay ordered at the limits %j', (method) => {
  const ids = ['velika-kladusa', 'wurzburg', 'helsingborg', 'fredrikstad', 'lulea', 'tromso', 'auckland'];
  expect(ids.flatMap((id) => faultsOf(setupOf(id, method), leapYear))).toEqual([]);
});

describe('high latitudes', () => {
  const estimated = (id, day) =>
    Object.values(timesOn(setupOf(id), day))
      .filter((time) => time.estimated)
      .map(({ prayer }) => prayer);

  test("Berlin's Fajr and Isha are estimates in June, and not in January", () => {
    const clocks = clocksOn(setupOf('berlin'), '2027-06-21');
    expect([clocks[0], clocks[5]]).toEqual(['02:34', '23:35']);
    expect(estimated('berlin', '2027-06-21')).toEqual(['fajr', 'isha']);
    expect(estimated('berlin', '2027-01-21')).toEqual([]);
  });

  test('Tromsø has the times of 45° north, all as estimates', () => {
    const tromso = setupOf('tromso');
    const at45 = { ...tromso, city: { ...tromso.city, lat: 45 } };
    expect(clocksOn(tromso, '2027-12-21')).toEqual(clocksOn(at45, '2027-12-21'));
    expect(estimated('tromso', '2027-12-21')).toHaveLength(6);
  });

  test('Isha does not leap on a night when the sun only just reaches its angle', () => {
    expect(faultsOf(setupOf('halmstad'), daysFrom('2028-08-06', 3))).toEqual([]);
    expect(faultsOf(setupOf('lajpcig'), daysFrom('2029-07-13', 3))).toEqual([]);
  });
});

describe('settings move the times from the takvim', () => {
  const shifts = (method, offsets) => {
    const usual = timesOn(setupOf('sarajevo'), '2027-02-08');
    const moved = timesOn(setupOf('sarajevo', method, offsets), '2027-02-08');
    return Object.values(moved).map(({ prayer, at }) => (at - usual[prayer].at) / MINUTE);
  };
  const about = (minutes) => expect.closeTo(minutes, -0.5);

  // At this latitude and season the sun sinks a degree in about 5.6 minutes.
  test('an angle moves only its own time', () => {
    expect(shifts({ fajrAngle: 17 })).toEqual([about(5.6), 0, 0, 0, 0, 0]);
    expect(shifts({ ishaAngle: 15 })).toEqual([0, 0, 0, 0, 0, about(-11.2)]);
  });

  test('the second shadow length delays only Asr', () => {
    const [fajr, sunrise, dhuhr, asr, maghrib, isha] = shifts({ asrFactor: 2 });
    expect([fajr, sunrise, dhuhr, maghrib, isha]).toEqual([0, 0, 0, 0, 0]);
    expect(asr).toBeGreaterThan(30);
  });

  test('offsets add their minutes', () => {
    expect(shifts({}, { fajr: -10, maghrib: 3 })).toEqual([-10, 0, 0, 0, 3, 0]);
  });
});

describe('the next prayer', () => {
  const sarajevo = setupOf('sarajevo');
  const { maghrib, isha } = timesOn(sarajevo, '2027-12-31');

  test('is the first time later than now', () => {
    expect(nextPrayer(sarajevo, maghrib.at - 1)).toBe(maghrib);
    expect(nextPrayer(sarajevo, maghrib.at)).toBe(isha);
  });

  test("is the next day's Fajr after Isha", () => {
    expect(nextPrayer(sarajevo, isha.at)).toMatchObject({ prayer: 'fajr', day: '2028-01-01' });
  });

  test("is yesterday's Isha where that falls after midnight", () => {
    const next = nextPrayer(setupOf('oslo'), Date.parse('2027-06-22T00:01+02:00'));
    expect(next).toMatchObject({ prayer: 'isha', day: '2027-06-21' });
    expect(clockIn(next.at, 'Europe/Oslo')).toMatch(/^00:/);
  });

  test("follows the city's day across the date line", () => {
    const next = nextPrayer(setupOf('auckland'), Date.parse('2027-01-06T21:00Z'));
    expect(next).toMatchObject({ prayer: 'dhuhr', day: '2027-01-07' });
  });

  test('follows the clock when offsets reorder the times', () => {
    const swapped = setupOf('sarajevo', {}, { maghrib: 60, isha: -60 });
    expect(timesAfter(swapped, maghrib.at, 1).map(({ prayer }) => prayer)).toEqual(['isha', 'maghrib']);
  });
});

test.each([
  ['2027-02-06T20:00', undefined],
  ['2027-02-07T12:00', '2027-02-08'],
  ['2027-02-08T17:30', '2027-02-08'],
  ['2027-02-08T21:00', '2027-02-09'],
  ['2027-03-08T21:00', '2027-03-08'],
  ['2027-03-09T03:00', undefined],
])('at %s the fast that matters is that of %s', (now, day) => {
  expect(fastingDay(setupOf('sarajevo'), 0, Date.parse(`${now}+01:00`))).toBe(day);
});

test("an Isha after midnight does not bring back yesterday's sahur", () => {
  const [oslo, now] = [setupOf('oslo'), Date.parse('2048-06-22T00:01+02:00')];
  expect(nextPrayer(oslo, now).day).toBe('2048-06-21');
  expect(fastingDay(oslo, 0, now)).toBe('2048-06-22');
});
