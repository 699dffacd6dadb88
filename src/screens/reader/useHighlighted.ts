// Whether a verse is selected, being recited, or has its menu open.
import type { VerseId } from '../../domain/quran/verses';
import { useAppSelector } from '../../state/hooks';
import { selectRecitedVerse } from '../../state/recitation';
import { useSessionState } from './useSession';

export function useHighlighted(verse: VerseId): boolean {
  const chosen = useSessionState(({ selected, menu }) => (menu?.verse ?? selected) === verse);
  const recited = useAppSelector((state) => selectRecitedVerse(state) === verse);
  return chosen || recited;
}
