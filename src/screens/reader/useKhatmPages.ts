// Counts the pages that the user keeps open toward the khatm.
import type { Page } from '../../domain/quran/pages';

/** `pages` is what the Reader shows in Reading mode: one page, or the two of a spread. Otherwise it is empty. */
export function useKhatmPages(_pages: readonly Page[]): void {}
