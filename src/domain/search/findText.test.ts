import * as fc from 'fast-check';
import { rosetteOf, verseAt, verseKey, type VerseId } from '../quran/verses';
import { foldLatin } from '../text/fold';
import { excerptOf } from './highlight';
import { languageOf } from './languages';
import { search } from './search';
import { indexes, searchFor, versesFor } from './testing/searchFor';

const arabic = (surah: number, ayah: number) => indexes.arabic.verses[verseAt(surah, ayah) - 1]!;

function marked(query: string, verse: VerseId) {
  const language = languageOf(query);
  return excerptOf(language, indexes[language].verses[verse - 1]!, searchFor(query).text!.spansIn(verse))
    .filter((segment) => segment.marked)
    .map(({ text }) => text);
}

test.each(['takodjer', 'takoder', 'TAKOĐER', ' također, ', 'такођер'])('%s', (query) => {
  expect(versesFor(query)).toEqual(['5:46', '8:44', '13:17', '39:30']);
  expect(marked(query, verseAt(5, 46))).toEqual(['također']);
});

test.each(['nema prisiljavanja', 'Nema,   prisiljavanja!', 'prisiljavanja nema'])('%s', (query) => {
  expect(versesFor(query)).toEqual(['2:256']);
});

test('آمنوا بالله ورسوله', () => {
  expect(versesFor('آمنوا بالله ورسوله')).toEqual(['4:136', '7:158', '24:62', '49:15', '57:7', '64:8']);
});

test.each(['يا بني إسرائيل', 'يابني اسرائيل', 'یا بنی اسرائیل'])('%s', (query) => {
  expect(versesFor(query)).toEqual(['2:40', '2:47', '2:122', '5:72', '20:80', '61:6']);
  expect(marked(query, verseAt(2, 40))).toEqual([arabic(2, 40).split(' ').slice(0, 2).join(' ')]);
});

test.each([
  ['الحمدلله', '1:2'],
  ['امرأة فرعون', '66:11'],
  ['ذلك الكتب لا ريب', '2:2'],
  ['molitva', '29:45'],
])('%s finds %s', (query, verse) => {
  expect(versesFor(query)).toContain(verse);
});

test('macrons and apostrophes are ignored, and marked as written', () => {
  expect(marked('lam mim', verseAt(2, 1))).toEqual(['Lām Mīm']);
  expect(marked('kuran', verseAt(2, 185))).toEqual(["Kur'an"]);
});

test('a paste may carry rosettes, span verses, or begin with the basmala', () => {
  const pasted = [1, 2].map((ayah) => `${arabic(112, ayah)}\u00a0${rosetteOf(verseAt(112, ayah))}`);
  expect(versesFor(pasted.join('\n'))).toEqual(['112:1', '112:2']);
  expect(versesFor(`${arabic(1, 1)} ${pasted[0]}`)).toEqual(['112:1']);
  expect(versesFor(arabic(2, 26).slice(0, 80))).toEqual(['2:26']);
  expect(versesFor(arabic(7, 206))).toEqual(['7:206']);
});

test('the count has no cap, and matches inside a word come last', () => {
  const holding = (part: string) => indexes.bosnian.verses.filter((verse) => foldLatin(verse).includes(part));
  expect(searchFor('a').count).toBe(holding('a').length);
  const { text, count } = searchFor('rob');
  expect(count).toBe(holding('rob').length);
  expect(text!.inside).toContain(verseAt(102, 2));
  expect(text!.verses).not.toContain(verseAt(102, 2));
});

test.each(['.*', '(', '\\', '$t(found)', '🙂', 'كمبيوتر'])('%s is text, and finds nothing', (query) => {
  expect(searchFor(query).count).toBe(0);
});

test('past 500 characters a query is refused', () => {
  expect(searchFor('a'.repeat(500)).count).toBe(0);
  expect(search('a'.repeat(501), indexes.bosnian)).toBe('tooLong');
});

test.each(['bosnian', 'arabic'] as const)(
  'a phrase cut from a %s verse finds and marks it',
  async (language) => {
    const cut = fc.tuple(fc.integer({ min: 1, max: 6236 }), fc.nat(), fc.integer({ min: 2, max: 6 }));
    const letters = (text: string) => text.match(/\p{L}/gu)?.join('') ?? '';
    await fc.assert(
      fc.property(cut, ([verse, start, length]) => {
        const real = indexes[language].verses[verse - 1]!;
        const words = real.split(' ').filter(letters);
        const from = start % Math.max(1, words.length - length + 1);
        const phrase = words.slice(from, from + length).join(' ');
        const id = verse as VerseId;
        expect(versesFor(phrase)).toContain(verseKey(id));
        const spans = searchFor(phrase).text!.spansIn(id);
        expect(spans.map((span) => letters(real.slice(span.from, span.to))).join()).toContain(
          letters(phrase),
        );
        const shown = excerptOf(language, real, spans).map(({ text }) => text);
        expect(real).toContain(shown.join('').replace(/^… | …$/g, ''));
      }),
      { seed: 114, numRuns: 400 },
    );
  },
);
