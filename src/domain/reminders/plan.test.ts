import { DAY, MINUTE } from '../calendar/days';
import { clockIn } from '../calendar/zones';
import { cityById } from '../prayer/cities';
import { DEFAULT_METHOD } from '../prayer/prayers';
import { timesOn } from '../prayer/times';
import { planReminders } from './plan';
import { DEFAULT_REMINDERS } from './reminders';

const setupOf = (id) => ({ city: cityById(id), method: DEFAULT_METHOD, offsets: {} });
const sarajevo = setupOf('sarajevo');
const now = Date.parse('2027-03-25T09:00:00+01:00');
const only = (kind, changes = {}) => ({
  ...DEFAULT_REMINDERS,
  [kind]: { ...DEFAULT_REMINDERS[kind], enabled: true, ...changes },
});

test('nothing is on until the user turns it on', () => {
  expect(planReminders(DEFAULT_REMINDERS, sarajevo, now)).toEqual([]);
});

test('a prayer is reminded of on seven days, across the change to summer time', () => {
  const planned = planReminders(only('dhuhr'), sarajevo, now);
  expect(planned).toHaveLength(7);
  expect(planned.slice(2, 4).map(({ fireAt }) => clockIn(fireAt, 'Europe/Sarajevo'))).toEqual([
    '11:53',
    '12:53',
  ]);
});

test('with every reminder on, the soonest 64 are kept and none is in the past', () => {
  const kinds = Object.keys(DEFAULT_REMINDERS);
  const all = Object.fromEntries(kinds.map((kind) => [kind, only(kind)[kind]]));
  const wanted = kinds.flatMap((kind) =>
    planReminders(only(kind), sarajevo, now).map(({ fireAt }) => fireAt),
  );
  const planned = planReminders(all, sarajevo, now).map(({ fireAt }) => fireAt);

  expect(wanted.length).toBeGreaterThan(80);
  expect(planned).toEqual(wanted.sort((a, b) => a - b).slice(0, 64));
  expect(planned[0]).toBeGreaterThan(now);
});

test('a prayer that has passed keeps a reminder that is still ahead, and the reverse', () => {
  const { at } = timesOn(sarajevo, '2027-03-25').maghrib;
  expect(planReminders(only('maghrib', { offsetMin: 60 }), sarajevo, at + 59 * MINUTE)[0].fireAt).toBe(
    at + 60 * MINUTE,
  );
  expect(planReminders(only('maghrib', { offsetMin: -10 }), sarajevo, at - 10 * MINUTE)[0].fireAt).toBe(
    timesOn(sarajevo, '2027-03-26').maghrib.at - 10 * MINUTE,
  );
});

test("a reminder of yesterday's Isha that falls after midnight is kept", () => {
  const berlin = setupOf('berlin');
  const [first] = planReminders(
    only('isha', { offsetMin: 45 }),
    berlin,
    Date.parse('2027-06-22T00:05+02:00'),
  );
  expect(clockIn(first.fireAt, 'Europe/Berlin')).toBe('00:20');
  expect(first.message).toMatchObject({
    title: 'Jacija u 23:35',
    body: 'Prije 45 minuta · Berlin · procjena',
  });
});

test.each([
  [0, 'Nastupilo je vrijeme'],
  [-1, 'Za 1 minutu'],
  [-22, 'Za 22 minute'],
  [-10, 'Za 10 minuta'],
  [21, 'Prije 21 minutu'],
])("at offset %d the title still names the prayer's own time", (offsetMin, when) => {
  const [{ message }] = planReminders(only('dhuhr', { offsetMin }), sarajevo, now + 2 * DAY);
  expect(message).toMatchObject({ title: 'Podne u 11:53', body: `${when} · Sarajevo` });
});

test("a time of day follows the phone's own clock, and needs no city", () => {
  const start = new Date(2027, 4, 3, 12).getTime();
  expect(
    planReminders(only('morning', { time: '06:05' }), undefined, start).map(({ fireAt }) => fireAt),
  ).toEqual([4, 5, 6, 7, 8, 9, 10].map((day) => new Date(2027, 4, day, 6, 5).getTime()));
  expect(planReminders(only('fajr'), undefined, start)).toEqual([]);
});

test('the daily reminder opens the chosen kind of pick', () => {
  expect(planReminders(only('daily', { pick: 'hadith' }), sarajevo, now)[0].message).toMatchObject({
    title: 'Hadis dana',
    link: 'kuranivaktija://danas/hadith',
  });
});
