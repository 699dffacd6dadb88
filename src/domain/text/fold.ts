// Folds Latin text for matching: no case, diacritics or apostrophes, `đ` and `dj` as `d`, single spaces.
export function foldLatin(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’‘`´ʼʻʿʾ]/gu, '')
    .replace(/[đð]|dj/g, 'd')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
