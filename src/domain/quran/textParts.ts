// How the Quran's text is cut into small files, so that a page loads without the rest.
export const PAGES_PER_PART = 8;

export interface TextPart {
  /** Id of the first verse in both arrays. */
  first: number;
  arabic: string[];
  bosnian: string[];
}

export const partOfPage = (page: number): number => Math.floor((page - 1) / PAGES_PER_PART);
