import { i18n, strings } from './i18n';

const entriesOf = (tree, prefix) =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : entriesOf(value, `${prefix}${name}.`),
  );
const entries = Object.entries(strings).flatMap(([namespace, tree]) => entriesOf(tree, `${namespace}:`));
const FORM = /_(zero|one|two|few|many|other)$/;

test('every plural has exactly the three Bosnian forms', () => {
  const plurals = entries.map(([key]) => key).filter((key) => FORM.test(key));
  const stems = [...new Set(plurals.map((key) => key.replace(FORM, '')))];
  expect(stems).toContain('common:pages');
  expect(plurals.sort()).toEqual(
    stems.flatMap((stem) => [`${stem}_one`, `${stem}_few`, `${stem}_other`]).sort(),
  );
});

test('a form for one shows its count, since it also serves 21 and 101', () => {
  const texts = new Map(entries);
  const counted = entries.filter(([key, text]) => key.endsWith('_other') && text.includes('{{count}}'));
  const singulars = counted.map(([key]) => key.replace(FORM, '_one'));
  expect(singulars.filter((key) => !texts.get(key).includes('{{count}}'))).toEqual([]);
});

test('no word follows a count without plural forms', () => {
  expect(entries.filter(([key, text]) => /\{\{count\}\} \p{L}/u.test(text) && !FORM.test(key))).toEqual([]);
});

test.each([
  [0, 'stranica', 'ajeta'],
  [1, 'stranica', 'ajet'],
  [2, 'stranice', 'ajeta'],
  [4, 'stranice', 'ajeta'],
  [5, 'stranica', 'ajeta'],
  [11, 'stranica', 'ajeta'],
  [12, 'stranica', 'ajeta'],
  [21, 'stranica', 'ajet'],
  [22, 'stranice', 'ajeta'],
  [111, 'stranica', 'ajeta'],
  [604, 'stranice', 'ajeta'],
])('%d %s, %s', (count, pages, verses) => {
  expect(i18n.t('pages', { count })).toBe(`${count} ${pages}`);
  expect(i18n.t('verses', { count })).toBe(`${count} ${verses}`);
});
