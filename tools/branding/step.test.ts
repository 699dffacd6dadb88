// The branding images meet what the platforms demand of them.
import { join } from 'node:path';
import sharp from 'sharp';
import { root } from '../lib/step';

const open = (name) => sharp(join(root, 'generated/branding', `${name}.png`));

async function inkOf(name) {
  const { data, info } = await open(name).raw().toBuffer({ resolveWithObject: true });
  const ink = { count: 0, darkest: 255, reach: 0 };
  for (let i = 0; i < data.length / 4; i++) {
    if (data[i * 4 + 3] < 128) continue;
    const distance = Math.hypot((i % info.width) - info.width / 2, i / info.width - info.height / 2);
    ink.count++;
    ink.darkest = Math.min(ink.darkest, data[i * 4], data[i * 4 + 1], data[i * 4 + 2]);
    ink.reach = Math.max(ink.reach, distance / info.width);
  }
  return { ...ink, share: ink.count / (info.width * info.height) };
}

test('the store icon is a 1024 px square without alpha', async () => {
  expect(await open('icon').metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each(['adaptive-icon', 'notification-icon', 'splash', 'title'])(
  '%s is white on transparency',
  async (name) => {
    const { darkest, share } = await inkOf(name);
    expect(darkest).toBeGreaterThan(250);
    expect(share).toBeGreaterThan(0.05);
    expect(share).toBeLessThan(0.6);
  },
);

test('no launcher mask cuts the adaptive icon', async () => {
  expect((await inkOf('adaptive-icon')).reach).toBeLessThan(33 / 108);
});
