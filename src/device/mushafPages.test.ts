import { verseAtPoint } from '../domain/quran/mushaf';
import { LAST_PAGE, pageRange } from '../domain/quran/pages';
import { partOfPage } from '../domain/quran/textParts';
import { versesIn } from '../domain/quran/verses';
import { boxParts } from './mushafPages';

test('on all 604 pages every verse has boxes, and the centre of each selects it', async () => {
  for (let page = 1; page <= LAST_PAGE; page++) {
    const boxes = (await boxParts.load(partOfPage(page)))[page];
    const selected = boxes.map(({ x, y, width, height }) =>
      verseAtPoint(boxes, x + width / 2, y + height / 2),
    );
    expect(selected).toEqual(boxes.map(({ verse }) => verse));
    expect([...new Set(selected)]).toEqual(versesIn(pageRange(page)));
    expect(verseAtPoint(boxes, 0, 0)).toBeUndefined();
  }
});
