import { parseDraft } from './custom';

const draft = { text: 'Ja Latif', meaning: '', target: '33' };

test.each([
  ['1', 1],
  [' 033 ', 33],
  ['1.000', 1000],
  ['9 999', 9999],
  ['٣٣', 33],
])('the target %j is %d', (target, expected) => {
  expect(parseDraft({ ...draft, target }).target).toBe(expected);
});

test.each(['', '0', '-5', '10000', '3,5', '1e3', 'trideset'])('the target %j is refused', (target) => {
  expect(parseDraft({ ...draft, target })).toBe('target');
});

test.each(['', ' \n ', '\u200f\u200b'])('the text %j is refused', (text) => {
  expect(parseDraft({ ...draft, text })).toBe('text');
});

test.each(['a', 'بَ', '🤲'])('500 of %s fit, and 501 do not', (character) => {
  const text = character.repeat(500);
  expect(parseDraft({ ...draft, text: ` ${text}\n` }).text).toBe(text);
  expect(parseDraft({ ...draft, text: text + character })).toBe('text');
  expect(parseDraft({ ...draft, meaning: text + character })).toBe('meaning');
});
