// The verse that a page has to bring into view.
import { pageOf, type Page } from '../../domain/quran/pages';
import type { SessionState } from './session';
import { useSessionState } from './useSession';

export const useSought = (page: Page): SessionState['sought'] =>
  useSessionState(({ sought }) => (sought && pageOf(sought.verse) === page ? sought : undefined));
