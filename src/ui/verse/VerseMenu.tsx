// The dialog that a long press on a verse opens.
import type { ReactElement } from 'react';
import type { VerseId } from '../../domain/quran/verses';

export interface VerseMenuProps {
  verse: VerseId;
  /** Opens straight on one action, for the buttons of the verse's bar. */
  action?: 'note' | 'collection' | 'share';
  onPlay(verse: VerseId): void;
  onClose(): void;
}

export function VerseMenu(_props: VerseMenuProps): ReactElement | null {
  return null;
}
