// The generated images and boxes of all 604 pages.
import { readFileSync, statSync } from 'node:fs';
import sharp from 'sharp';
import { files as boxFiles } from '../../generated/mushaf/boxes';
import { files as images } from '../../generated/mushaf/images';
import { IMAGE_HEIGHT, IMAGE_WIDTH, LINE_HEIGHT, SIDE_MARGIN } from '../../src/domain/quran/mushaf';
import { partOfPage } from '../../src/domain/quran/textParts';
import { layOutPages } from './layout';

const pages = layOutPages().map((lines, index) => ({
  page: index + 1,
  lines,
  image: images[index + 1](),
  boxes: JSON.parse(readFileSync(boxFiles[`boxes${partOfPage(index + 1)}`](), 'utf8'))[index + 1],
}));
const holds = (box, x, y) => x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;
const neighbours = (boxes) =>
  boxes.slice(1).flatMap((left, index) => (left.y === boxes[index].y ? [{ left, right: boxes[index] }] : []));

test('each verse has one box on each of its lines, in reading order', () => {
  for (const { page, lines, boxes } of pages) {
    const top = (IMAGE_HEIGHT - lines.length * LINE_HEIGHT) / 2;
    const expected = lines.flatMap((line, index) =>
      [...new Set(line.items?.map((item) => item.verse))].map((verse) => [
        verse,
        top + index * LINE_HEIGHT,
        LINE_HEIGHT,
      ]),
    );
    expect([page, boxes.map(({ verse, y, height }) => [verse, y, height])]).toEqual([page, expected]);
  }
});

test('the centre of each box lies in no other, and neighbours meet exactly', () => {
  for (const { boxes } of pages) {
    for (const box of boxes) {
      expect(boxes.filter((other) => holds(other, box.x + box.width / 2, box.y + box.height / 2))).toEqual([
        box,
      ]);
    }
    for (const { left, right } of neighbours(boxes)) expect(left.x + left.width).toBe(right.x);
  }
});

test('only lines that end a surah, and the opening pages, fall short of the margins', () => {
  const short = pages
    .slice(2)
    .flatMap(({ page, boxes }) =>
      [...Map.groupBy(boxes, (box) => box.y)]
        .filter(
          ([, row]) => row.at(-1).x > SIDE_MARGIN || row[0].x + row[0].width < IMAGE_WIDTH - SIDE_MARGIN,
        )
        .map(([y]) => `${page}:${Math.floor(y / LINE_HEIGHT) + 1}`),
    );
  expect(short).toEqual(['600:9', '602:5', '602:15', '603:10', '604:4', '604:9', '604:14', '604:15']);
});

test('the images are at least 1080 px wide and at most 55 MB together', () => {
  expect(IMAGE_WIDTH).toBeGreaterThanOrEqual(1080);
  expect(Object.keys(images)).toHaveLength(604);
  expect(pages.reduce((sum, { image }) => sum + statSync(image).size, 0)).toBeLessThanOrEqual(55e6);
});

async function faultsOf({ page, image, boxes }) {
  const { data, info } = await sharp(image)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const blank = Buffer.alloc(IMAGE_WIDTH);
  const inked = (x, y, width, height) => {
    for (let row = y; row < y + height; row++) {
      if (data.compare(blank, 0, width, row * IMAGE_WIDTH + x, row * IMAGE_WIDTH + x + width)) return true;
    }
    return false;
  };
  // The tallest marks of the neighbouring lines reach a few pixels into a line's band.
  const inkedInBand = (box, x, width) => inked(x, box.y + 8, width, box.height - 16);
  const faults = {
    size: info.width !== IMAGE_WIDTH || info.height !== IMAGE_HEIGHT,
    'ink at an edge':
      inked(0, 0, IMAGE_WIDTH, 2) ||
      inked(0, IMAGE_HEIGHT - 2, IMAGE_WIDTH, 2) ||
      inked(0, 0, 2, IMAGE_HEIGHT) ||
      inked(IMAGE_WIDTH - 2, 0, 2, IMAGE_HEIGHT),
    'empty box': boxes.some((box) => !inkedInBand(box, box.x, box.width)),
    'box cuts ink': boxes.some(
      (box) => inkedInBand(box, box.x, 1) || inkedInBand(box, box.x + box.width - 1, 1),
    ),
  };
  return Object.keys(faults).flatMap((fault) => (faults[fault] ? [`${page}: ${fault}`] : []));
}

test('every image is ink on transparency, clipped by neither its edges nor a box', async () => {
  const faults = [];
  for (const page of pages) faults.push(...(await faultsOf(page)));
  expect(faults).toEqual([]);
}, 600_000);
