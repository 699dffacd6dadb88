// How the user has marked a verse.
import { shallowEqual } from 'react-redux';
import type { VerseId } from '../../domain/quran/verses';
import { useAppSelector } from '../../state/hooks';
import { selectBookmarked, selectCollected, selectHasNote } from '../../state/verseMarks';

export function useVerseMarks(verse: VerseId): Record<'bookmarked' | 'noted' | 'collected', boolean> {
  return useAppSelector(
    (state) => ({
      bookmarked: selectBookmarked(state, verse),
      noted: selectHasNote(state, verse),
      collected: selectCollected(state, verse),
    }),
    shallowEqual,
  );
}
