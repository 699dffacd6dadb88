// Folds Latin text for matching: no case, diacritics or apostrophes, `đ` and `dj` as `d`, single spaces.
// Cyrillic is read as Latin, and invisible characters that come with pasted text are dropped.
const CYRILLIC = 'абвгдђежзијклљмнњопрстћуфхцчџш';
const AS_LATIN = 'a b v g d đ e ž z i j k l lj m n nj o p r s t ć u f h c č dž š'.split(' ');

export function foldLatin(text: string): string {
  return text
    .toLowerCase()
    .replace(/[а-џ]/g, (letter) => AS_LATIN[CYRILLIC.indexOf(letter)] ?? letter)
    .normalize('NFD')
    .replace(/[\p{M}\p{Cf}'’‘`´ʼʻʿʾ]/gu, '')
    .replace(/[đð]|dj/g, 'd')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
