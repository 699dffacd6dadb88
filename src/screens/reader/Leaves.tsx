// Binds the pager to the session. A leaf is one page, or the two pages of a spread.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { onArrowKey } from '../../device/arrowKeys';
import { textParts } from '../../device/quranText';
import { LAST_PAGE, toPage, type Page } from '../../domain/quran/pages';
import { partOfPage } from '../../domain/quran/textParts';
import { Pager } from './pager/Pager';
import { useKhatmPages } from './useKhatmPages';
import { useRestedLeaf } from './useRestedLeaf';
import { useSession, useSessionState } from './useSession';

interface Props {
  pagesPerLeaf: number;
  width: number;
  renderLeaf(first: Page, rested: boolean): ReactNode;
}

/** How many pages ahead the data is fetched. */
const LOOKAHEAD = 4;

export function Leaves({ pagesPerLeaf, width, renderLeaf }: Props): ReactElement {
  const session = useSession();
  const index = useSessionState(({ page }) => Math.floor((page - 1) / pagesPerLeaf));
  const reading = useSessionState(({ mode }) => mode === 'read');
  const zoomed = useSessionState((state) => state.zoomed);
  const restedLeaf = useRestedLeaf(index);
  const focused = useIsFocused();
  const firstOf = (leaf: number): Page => (leaf * pagesPerLeaf + 1) as Page;
  const first = firstOf(index);

  useKhatmPages(
    useMemo(
      () => (reading ? Array.from({ length: pagesPerLeaf }, (_, offset) => (first + offset) as Page) : []),
      [reading, first, pagesPerLeaf],
    ),
  );

  useEffect(() => {
    for (const page of [toPage(first + LOOKAHEAD), toPage(first - LOOKAHEAD)]) {
      // A failure here shows, with a retry, on the page that needs the part.
      if (page) textParts.load(partOfPage(page)).catch(() => undefined);
    }
  }, [first]);

  useEffect(() => {
    if (!focused) return;
    return onArrowKey((side) => session.turnBy(side === 'left' ? 1 : -1, pagesPerLeaf));
  }, [focused, session, pagesPerLeaf]);

  return (
    <Pager
      key={`${width}/${pagesPerLeaf}`}
      count={LAST_PAGE / pagesPerLeaf}
      index={index}
      width={width}
      locked={zoomed}
      onSlide={session.slid}
      onTurn={(leaf) => session.turnTo(firstOf(leaf))}
      // Under another screen nothing can be measured, so a page there must not grow.
      renderLeaf={(leaf) => renderLeaf(firstOf(leaf), leaf === restedLeaf && focused)}
    />
  );
}
