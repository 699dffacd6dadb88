import { CITIES } from './cities';
import { FAR_KM, nearestCity, searchCities } from './findCity';

const names = (query) => searchCities(query).map(({ name }) => name);

test('the list has unique ids, and at least 150 cities beyond the takvim', () => {
  expect(new Set(CITIES.map(({ id }) => id)).size).toBe(CITIES.length);
  expect(CITIES.filter(({ takvim }) => takvim === undefined).length).toBeGreaterThanOrEqual(150);
});

test('every name and alias finds its own city first', () => {
  const misses = CITIES.flatMap((city) =>
    [city.name, ...(city.aliases ?? [])].filter((name) => searchCities(name)[0] !== city),
  );
  expect(misses).toEqual([]);
});

test.each([
  ['  SARAJ ', 'Sarajevo'],
  ['ilidza', 'Sarajevo'],
  ['bihac', 'Bihać'],
  ['banjaluka', 'Banja Luka'],
  ['livno', 'Hlivno'],
  ['knezevo', 'Skender-Vakuf'],
  ['novi grad', 'Bosanski Novi'],
  ['Tomislavgrad', 'Tomislav-Grad'],
  ['bos. krupa', 'Bosanska Krupa'],
  ['kladusa', 'Velika Kladuša'],
  ['travnik', 'Travnik'],
  ['Tuzla, BiH', 'Tuzla'],
  ['bec', 'Beč'],
  ['wien', 'Beč'],
  ['munchen', 'Minhen'],
  ['Muenchen', 'Minhen'],
  ['tromso', 'Tromsø'],
  ['İSTANBUL', 'Istanbul'],
  ['st louis', 'St. Louis'],
  ['Berlin, Njemacka', 'Berlin'],
  ['Berlin, Deutschland', 'Berlin'],
  ['chicago usa', 'Chicago'],
  ['holandija', 'Amsterdam'],
  ['meka', 'Mekka'],
])('"%s" finds %s first', (query, name) => {
  expect(names(query)[0]).toBe(name);
});

test('a country lists its cities, and nonsense lists none', () => {
  expect(names('svedska')).toEqual(expect.arrayContaining(['Stockholm', 'Malmö']));
  expect(['xyzq', '.*', '('].flatMap(names)).toEqual([]);
});

test('the nearest city comes with its distance', () => {
  const near = nearestCity({ lat: 43.859, lon: 18.431 });
  expect(near.city.name).toBe('Sarajevo');
  expect(near.km).toBeCloseTo(6.1, 0);
  expect(nearestCity({ lat: 35.68, lon: 139.69 }).km).toBeGreaterThan(FAR_KM);
});
