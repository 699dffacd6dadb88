import { countCharacters, exceeds, shortened } from './characters';

const segmenter = new Intl.Segmenter('bs', { granularity: 'grapheme' });

test.each([
  '',
  'čćžšđ',
  'c\u030cetiri',
  'صَبْرٌ',
  'red\r\nred\n',
  '🌙🤲🏽❤️1️⃣',
  '👨‍👩‍👧‍👦👩🏽‍❤️‍💋‍👨🏻',
  '🇧🇦🇹🇷🇸',
  '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
  '忍耐 сабур',
  'a\u200db',
])('%j has as many characters as Unicode finds graphemes', (text) =>
  expect(countCharacters(text)).toBe([...segmenter.segment(text)].length),
);

test.each(['a', '🌙', '👩🏽‍❤️‍💋‍👨🏻'])('the limit holds 60 of %s, and not 61', (character) => {
  expect(exceeds(character.repeat(60), 60)).toBe(false);
  expect(exceeds(character.repeat(61), 60)).toBe(true);
});

test('one letter under a million marks is too long', () => {
  expect(exceeds(`a${'\u0301'.repeat(1_000_000)}`, 5000)).toBe(true);
});

test('shortening cuts between characters, and only past the limit', () => {
  expect(shortened('🤲🏽🇧🇦صَ', 3)).toBe('🤲🏽🇧🇦صَ');
  expect(shortened('🤲🏽🇧🇦صَ', 2)).toBe('🤲🏽🇧🇦…');
});
