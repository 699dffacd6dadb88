import { readBosnian } from '../../../tools/quran/sources';
import { continuesSentence } from './sentences';
import { verseAt } from './verses';

const bosnian = readBosnian();

function continues(surah, ayah) {
  const verse = verseAt(surah, ayah);
  return continuesSentence(bosnian[verse - 2], bosnian[verse - 1]);
}

test.each([
  [1, 3, 'a capital after a comma'],
  [1, 7, 'a small letter after a comma'],
  [2, 3, 'a small letter after a semicolon'],
  [20, 30, 'a name after no punctuation'],
  [79, 39, 'a name after no punctuation'],
])('%d:%d carries on a sentence: %s', (surah, ayah) => {
  expect(continues(surah, ayah)).toBe(true);
});

test.each([
  [1, 2, 'an exclamation mark'],
  [2, 5, 'a full stop'],
  [2, 12, 'a closing quotation mark'],
])('%d:%d starts a sentence after %s', (surah, ayah) => {
  expect(continues(surah, ayah)).toBe(false);
});
