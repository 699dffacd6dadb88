// The leaf on which the reader has come to rest. The others draw only what is in sight.
import { useDeferredValue, useEffect } from 'react';
import { usePainted } from '../../ui/usePainted';
import { useSession, useSessionState } from './useSession';

/** Someone who swipes on sooner than this never needs the rest of the page. */
const REST_MS = 500;

export function useRestedLeaf(current: number): number | null {
  const session = useSession();
  const rested = useSessionState((state) => state.rested);
  useEffect(() => {
    if (rested) return;
    const check = (): void => {
      const left = REST_MS - session.stillFor();
      if (left > 0) timer = setTimeout(check, left);
      else session.set({ rested: true });
    };
    let timer = setTimeout(check, REST_MS);
    return () => clearTimeout(timer);
  }, [session, current, rested]);
  // What resting adds is rendered after the paint.
  return useDeferredValue(usePainted() && rested ? current : null);
}
