// Lets the rows of a list open the verse menu, which outlives a row that it removes.
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useAppDispatch } from '../../state/hooks';
import { loadVerseMarks } from '../../state/verseMarks';
import { onDemand } from '../onDemand';
import { useOpenReader } from '../quran/useOpenReader';
import type { VerseMenuProps } from './VerseMenu';

type Opening = Pick<VerseMenuProps, 'verse' | 'action'>;

const VerseMenu = onDemand(async () => (await import('./VerseMenu')).VerseMenu);
const OpenMenu = createContext<((opening: Opening) => void) | undefined>(undefined);

export const useVerseMenu = (): ((opening: Opening) => void) => useContext(OpenMenu)!;

export function VerseMenuHost({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const { openAt } = useOpenReader();
  const [opening, open] = useState<Opening>();
  useEffect(() => dispatch(loadVerseMarks()), [dispatch]);
  return (
    <OpenMenu value={open}>
      {children}
      {opening && (
        <VerseMenu {...opening} onPlay={(verse) => openAt(verse, 'listen')} onClose={() => open(undefined)} />
      )}
    </OpenMenu>
  );
}
