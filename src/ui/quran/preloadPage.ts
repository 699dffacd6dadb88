// Fetches what a page needs in a view, so that the Reader is drawn once instead of once per arrival.
import { textParts } from '../../device/quranText';
import type { Page } from '../../domain/quran/pages';
import { partOfPage } from '../../domain/quran/textParts';
import type { ReadingSettings } from '../../state/readingSettings';

/** Never fails: the Reader asks again for whatever is missing, and says so if that fails too. */
export async function preloadPage(page: Page, view: ReadingSettings['view']): Promise<void> {
  await Promise.allSettled([
    view === 'text'
      ? textParts.load(partOfPage(page))
      : import('../../device/mushafPages').then(({ preloadImage }) => preloadImage(page)),
  ]);
}
