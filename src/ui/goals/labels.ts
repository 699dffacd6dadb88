// Names a goal's pages and verses.
import type { Page } from '../../domain/quran/pages';
import { refOf, surahOf, verseLabel, type VerseRange } from '../../domain/quran/verses';
import { i18n } from '../../locale/i18n';

export const describeSkipped = ({ first, last }: { first: Page; last: Page }): string =>
  i18n.t(first === last ? 'goals:khatm.skippedPage' : 'goals:khatm.skippedPages', { first, last });

/** `El-Bekare, 1–3`, or `El-Fatiha, 7 – El-Bekare, 2` */
export function rangeLabel({ first, last }: VerseRange): string {
  if (first === last) return verseLabel(first);
  return surahOf(first) === surahOf(last)
    ? `${verseLabel(first)}–${refOf(last).ayah}`
    : `${verseLabel(first)} – ${verseLabel(last)}`;
}
