// Touch input as a finger gives it.
import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

export async function touchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** Holds a finger on the target until a dialog opens. */
export async function longPress(page: Page, target: Locator | Point) {
  let point = target as Point;
  if ('boundingBox' in target) {
    await target.scrollIntoViewIfNeeded();
    const box = (await target.boundingBox())!;
    point = { x: box.x + box.width / 2, y: box.y + Math.min(box.height / 2, 30) };
  }
  const touch = await touchscreen(page);
  await touch('touchStart', point);
  await page.getByTestId('dialog-close').waitFor();
  await touch('touchEnd');
}
