import * as v from 'valibot';
import { verseAt } from '../quran/verses';
import { audioItemSchema, catalogSchema } from './catalog';
import { isNewer } from './edition';
import { tracksOf } from './tracks';

const common = { title: 'Probni zvuk', durationSec: 10, bytes: 100, downloadable: true, seriesId: null };
const asr = {
  ...common,
  id: 'a-103',
  kind: 'recitation',
  url: '/audio/x/103001.mp3',
  reciterId: 'a',
  reciter: 'Probni zvuk',
  surah: 103,
  basmalaSec: 4,
  verseSec: [1, 2, 3],
};
const episode = { ...common, id: 'e', kind: 'series_ep', seriesId: 's', url: '/audio/y/audio.mp3' };
const valid = {
  content: [{ id: 'q', type: 'qa', title: 'Pitanje', body: 'Odgovor' }],
  series: [{ id: 's', title: 'Serijal', episodeIds: ['e'] }],
  audio: [asr, episode],
};

test('a recitation plays its basmala and then its verses', () => {
  expect(tracksOf(v.parse(catalogSchema, valid).audio[0])).toEqual([
    { url: '/audio/x/103000.mp3', durationSec: 4 },
    { url: '/audio/x/103001.mp3', durationSec: 1, verse: verseAt(103, 1) },
    { url: '/audio/x/103002.mp3', durationSec: 2, verse: verseAt(103, 2) },
    { url: '/audio/x/103003.mp3', durationSec: 3, verse: verseAt(103, 3) },
  ]);
});

test('any other item is one track', () => {
  expect(tracksOf(v.parse(audioItemSchema, episode))).toEqual([{ url: episode.url, durationSec: 10 }]);
});

test.each([
  { verseSec: [1, 2] },
  { verseSec: [1, 0, 3] },
  { basmalaSec: undefined },
  { surah: 1, verseSec: Array(7).fill(1) },
  { surah: 115 },
  { id: '../a' },
  { url: 'https://example.org/audio/x/103001.mp3' },
  { url: '/audio/../103001.mp3' },
])('a recitation with %j is refused', (change) => {
  expect(v.is(audioItemSchema, { ...asr, ...change })).toBe(false);
});

test.each([
  ['no texts', { content: [] }],
  ['a repeated id', { audio: [asr, asr, episode] }],
  ['a missing episode', { audio: [asr] }],
])('a catalog with %s is refused', (_, change) => {
  expect(v.is(catalogSchema, { ...valid, ...change })).toBe(false);
});

test('versions compare as numbers', () => {
  expect([isNewer(12, 9), isNewer(1, 0), isNewer(12, 12), isNewer(9, 12)]).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
