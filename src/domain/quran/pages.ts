// Pages, juz and hizb of the 1405 AH Madinah print. No verse crosses a page.
import tables from '../../../generated/quran/tables.json';
import { sectionOf, surahs, type Surah, type VerseId, type VerseRange } from './verses';

/** A page number, 1 to 604. */
export type Page = number & { readonly brand: 'Page' };

export const FIRST_PAGE = 1 as Page;
export const LAST_PAGE = (tables.pageStarts.length - 1) as Page;
export const JUZ_COUNT = tables.juzStarts.length - 1;

export const isPage = (value: unknown): value is Page =>
  Number.isInteger(value) && (value as number) >= FIRST_PAGE && (value as number) <= LAST_PAGE;

/** The page with this number, if any: `toPage(page + 1)` is the next page. */
export const toPage = (value: number): Page | undefined => (isPage(value) ? value : undefined);

function sectionRange(starts: readonly number[], section: number): VerseRange {
  return { first: starts[section - 1] as VerseId, last: (starts[section]! - 1) as VerseId };
}

export const pageOf = (id: VerseId): Page => sectionOf(tables.pageStarts, id) as Page;
export const juzOf = (id: VerseId): number => sectionOf(tables.juzStarts, id);
export const hizbOf = (id: VerseId): number => sectionOf(tables.hizbStarts, id);

export const pageRange = (page: Page): VerseRange => sectionRange(tables.pageStarts, page);

export function findJuz(juz: number): VerseRange | undefined {
  return Number.isInteger(juz) && juz >= 1 && juz <= JUZ_COUNT
    ? sectionRange(tables.juzStarts, juz)
    : undefined;
}

/** Cuts a range at the surahs' ends. */
export function splitBySurah({ first, last }: VerseRange): (VerseRange & { surah: Surah })[] {
  return surahs
    .filter((surah) => surah.last >= first && surah.first <= last)
    .map((surah) => ({
      surah,
      first: Math.max(surah.first, first) as VerseId,
      last: Math.min(surah.last, last) as VerseId,
    }));
}
