// Whether the reader has stayed on a page. Until then it draws only what is in sight.
import { startTransition, useEffect, useState } from 'react';

/** Someone who flicks on sooner than this never needs the rest of the page. */
const REST_MS = 500;

/** `wanted` skips the wait: the page was opened on purpose, or is being scrolled. */
export function useRested(current: boolean, wanted: boolean): boolean {
  const [rested, setRested] = useState(false);
  useEffect(() => {
    if (!current || rested) return;
    const timer = setTimeout(() => startTransition(() => setRested(true)), wanted ? 0 : REST_MS);
    return () => clearTimeout(timer);
  }, [current, rested, wanted]);
  return rested;
}
