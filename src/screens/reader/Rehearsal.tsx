// Uses idle time to make the first tap on a verse faster: readies the Reader's card in the stack, and
// lays a Reader out and takes it away before it is painted, which warms its code, styles and fonts.
import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPage } from '../../domain/quran/pages';
import { useAppStore } from '../../state/hooks';
import { selectReadingSettings } from '../../state/readingSettings';
import { pageParams } from '../../ui/quran/readerLink';
import { preloadReader } from './preload';
import { Reader } from './Reader';
import { createSession } from './session';
import { SessionContext } from './useSession';

const IDLE_MS = 1000;
/** It has a surah's band, a basmala and verses. */
const PAGE = toPage(2)!;

export function Rehearsal(): ReactElement | undefined {
  const store = useAppStore();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const done = useRef(false);
  const [stage, setStage] = useState<ReactElement>();

  useEffect(() => {
    if (!focused || done.current) return;
    async function rehearse(): Promise<void> {
      done.current = true;
      navigation.dispatch(CommonActions.preload('Reader'));
      await preloadReader(store.getState(), pageParams(PAGE, 'read'));
      // Nothing asks this session to save its place.
      const session = createSession(store, { page: PAGE, mode: 'read' });
      const { view } = selectReadingSettings(store.getState());
      startTransition(() =>
        setStage(
          // A ref is set after the layout and before the paint.
          <View ref={() => setStage(undefined)} style={StyleSheet.absoluteFill}>
            <SessionContext value={session}>
              <Reader view={view} onView={() => undefined} />
            </SessionContext>
          </View>,
        ),
      );
    }
    // What fails to load here is asked for again, with a message, by the real Reader.
    const timer = setTimeout(() => rehearse().catch(() => undefined), IDLE_MS);
    return () => clearTimeout(timer);
  }, [store, navigation, focused]);

  return stage;
}
