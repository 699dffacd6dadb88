// Whether the reader has stayed on a page. Until then it draws only what is in sight.
import { startTransition, useEffect, useState } from 'react';
import { useSession } from './useSession';

/** Someone who swipes on sooner than this never needs the rest of the page. */
const REST_MS = 500;

/** `wanted` skips the wait: the page was opened on purpose, or is being scrolled. */
export function useRested(current: boolean, wanted: boolean): boolean {
  const session = useSession();
  const [rested, setRested] = useState(false);
  useEffect(() => {
    if (!current || rested) return;
    const check = (): void => {
      const left = wanted ? 0 : REST_MS - session.stillFor();
      if (left > 0) timer = setTimeout(check, left);
      else startTransition(() => setRested(true));
    };
    let timer = setTimeout(check, wanted ? 0 : REST_MS);
    return () => clearTimeout(timer);
  }, [session, current, rested, wanted]);
  return rested;
}
