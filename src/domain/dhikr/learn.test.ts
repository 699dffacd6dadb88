import { searchArticles, type Article } from './learn';

const articles: Article[] = [
  { id: 'petak', type: 'qa', title: 'Šta se klanja petkom?', body: 'Džuma, u džematu.', blocks: [] },
  { id: 'dzuma', type: 'topic', title: 'Džuma', body: 'Sedmični namaz.', blocks: [] },
  {
    id: 'greske',
    type: 'lesson',
    section: 'prayer',
    title: "Greške u učenju Kur'ana",
    body: 'Šta tada činiti.',
    blocks: [{ kind: 'steps', steps: ['Učini sehvi-sedždu.', 'Također predaj selam.'] }],
  },
];

test.each([
  ['džuma', ['dzuma', 'petak']],
  ['  DZUMA ', ['dzuma', 'petak']],
  ['kuran', ['greske']],
  ['Kur’an greske', ['greske']],
  ['sehvi sedzd', ['greske']],
  ['takodjer', ['greske']],
  ['džuma selam', []],
  ['uma', []],
  ['(*', []],
])('%j finds %j', (query, ids) => {
  expect(searchArticles(articles, query).map(({ id }) => id)).toEqual(ids);
});
