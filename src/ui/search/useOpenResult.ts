// Opens a search result. A found verse is only looked up, so it moves no saved place; in Listening it plays.
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import type { Page } from '../../domain/quran/pages';
import type { VerseId } from '../../domain/quran/verses';
import type { Mode } from '../../state/places';
import { useOpenReader } from '../quran/useOpenReader';

export interface OpenResult {
  verse(verse: VerseId): void;
  /** The first verse of a surah or juz. */
  start(verse: VerseId): void;
  page(page: Page): void;
}

function closingKeyboard<T>(open: (target: T) => void): (target: T) => void {
  return (target) => {
    Keyboard.dismiss();
    open(target);
  };
}

export function useOpenResult(mode: Mode): OpenResult {
  const { openAt, openPage, lookUp } = useOpenReader();
  return useMemo(() => {
    const start = closingKeyboard((verse: VerseId) => openAt(verse, mode));
    return {
      start,
      verse: mode === 'listen' ? start : closingKeyboard(lookUp),
      page: closingKeyboard((page: Page) => openPage(page, mode)),
    };
  }, [mode, openAt, openPage, lookUp]);
}
