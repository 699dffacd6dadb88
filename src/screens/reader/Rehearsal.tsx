// Renders a Reader in idle time and throws it away, so that the first tap finds its code and styles warm.
import { useIsFocused } from '@react-navigation/native';
import { startTransition, Suspense, use, useEffect, useRef, useState, type ReactElement } from 'react';
import { FIRST_PAGE, type Page } from '../../domain/quran/pages';
import { useAppStore } from '../../state/hooks';
import { selectReadingSettings } from '../../state/readingSettings';
import { pageParams } from '../../ui/quran/readerLink';
import { preloadReader } from './preload';
import { Reader } from './Reader';
import { createSession } from './session';
import { SessionContext } from './useSession';

const IDLE_MS = 1000;
/** It opens a surah, and lies in the same part of the text as the first page. */
const PAGE = (FIRST_PAGE + 1) as Page;
const never = new Promise<never>(() => undefined);

/** React mounts nothing beside a component that waits, so the Reader has no views and runs no effects. */
function Curtain({ onReached }: { onReached(): void }): never {
  setTimeout(onReached);
  return use(never);
}

export function Rehearsal(): ReactElement | null {
  const store = useAppStore();
  const [reader, setReader] = useState<ReactElement>();
  const focused = useIsFocused();
  const done = useRef(false);

  useEffect(() => {
    if (!focused || done.current) return;
    async function rehearse(): Promise<void> {
      done.current = true;
      await preloadReader(store.getState(), pageParams(PAGE, 'read'));
      const { view } = selectReadingSettings(store.getState());
      startTransition(() =>
        setReader(
          <SessionContext value={createSession(store, { page: PAGE, mode: 'read' })}>
            <Reader view={view} onView={() => undefined} />
          </SessionContext>,
        ),
      );
    }
    // What fails to load here is asked for again, with a message, by the real Reader.
    const timer = setTimeout(() => rehearse().catch(() => undefined), IDLE_MS);
    return () => clearTimeout(timer);
  }, [store, focused]);

  return (
    <Suspense>
      {reader}
      {reader && <Curtain onReached={() => startTransition(() => setReader(undefined))} />}
    </Suspense>
  );
}
