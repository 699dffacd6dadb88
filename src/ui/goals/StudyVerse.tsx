// A verse to learn or review: always its Arabic, with the translation if the Reader shows that too.
import type { ReactElement } from 'react';
import type { VerseId } from '../../domain/quran/verses';
import { useAppSelector } from '../../state/hooks';
import { selectReadingSettings } from '../../state/readingSettings';
import { VerseQuote } from '../quran/VerseQuote';

export function StudyVerse({ verse }: { verse: VerseId }): ReactElement {
  const arabicOnly = useAppSelector((state) => selectReadingSettings(state).shown === 'arabic');
  return <VerseQuote verse={verse} shown={arabicOnly ? 'arabic' : 'both'} />;
}
