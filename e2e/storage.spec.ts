import { expect, test, type Page } from '@playwright/test';

const BOOKMARKS = '{"version":1,"data":{"262":1799219808}}';
const NOTE = '{"version":1,"data":{"text":"Prije spavanja","updatedAt":1799219808000}}';

const stored = (page: Page, key: string) => page.evaluate((name) => localStorage[name], key);
const notice = (page: Page) => page.getByTestId('storage-notice');

/** Opens the saved verses on these bytes. Until `mend` is called, the fault strikes the bookmarks. */
async function start(page: Page, bookmarks: string, fault?: 'slow' | 'unreadable' | 'full') {
  await page.addInitScript(
    ({ bookmarks, note, fault }) => {
      localStorage.bookmarks ??= bookmarks;
      localStorage['notes/1'] ??= note;
      const { getItem, setItem } = Storage.prototype;
      let broken = fault;
      const mended = new Promise((resolve) => (window.mend = resolve)).then(() => (broken = undefined));
      Storage.prototype.getItem = function (key) {
        if (key === 'bookmarks' && broken === 'unreadable') throw new Error('refused');
        // AsyncStorage resolves its own promise with whatever this returns.
        if (key === 'bookmarks' && broken === 'slow') return mended.then(() => getItem.call(this, key));
        return getItem.call(this, key);
      };
      Storage.prototype.setItem = function (key, value) {
        if (key === 'bookmarks' && broken === 'full') throw new DOMException('full', 'QuotaExceededError');
        setItem.call(this, key, value);
      };
    },
    { bookmarks, note: NOTE, fault },
  );
  await page.goto('/sacuvano');
}

async function bookmarkTheNotedVerse(page: Page) {
  await page.getByRole('tab', { name: 'Bilješke' }).tap();
  await expect(page.getByText('Prije spavanja')).toBeVisible();
  await page.getByRole('button', { name: /^Više radnji/ }).tap();
  await page.getByTestId('action-bookmark').tap();
  await page.getByRole('tab', { name: 'Oznake' }).tap();
  await expect(page.getByTestId('bookmark-1-1')).toBeVisible();
}

for (const [fault, message] of [
  ['slow', 'se još učitavaju'],
  ['unreadable', 'ne može pročitati'],
  ['full', 'još nisu sačuvane'],
] as const) {
  test(`while storage is ${fault} the user is told, and afterwards nothing is lost`, async ({ page }) => {
    await start(page, BOOKMARKS, fault);
    await bookmarkTheNotedVerse(page);
    await expect(notice(page)).toContainText(message);
    expect(await stored(page, 'bookmarks')).toBe(BOOKMARKS);

    await page.evaluate(() => window.mend());
    await expect(notice(page)).toBeHidden({ timeout: 30_000 });
    await expect(page.getByTestId(/^bookmark-/)).toHaveCount(2);
    expect(Object.keys(JSON.parse(await stored(page, 'bookmarks')).data)).toEqual(['1', '262']);
  });
}

test('truncated bookmarks keep their bytes, and new ones are saved beside them', async ({ page }) => {
  const truncated = BOOKMARKS.slice(0, -6);
  await start(page, truncated);
  await expect(notice(page)).toContainText('oštećen');
  await notice(page).getByRole('button', { name: 'U redu' }).tap();
  await bookmarkTheNotedVerse(page);

  await page.reload();
  await expect(page.getByTestId('bookmark-1-1')).toBeVisible();
  await expect(notice(page)).toBeHidden();
  expect(await stored(page, 'bookmarks')).toBe(truncated);
});
