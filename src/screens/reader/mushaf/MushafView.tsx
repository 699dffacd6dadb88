// The mushaf view: page images, with the translation in a panel or beside them.
import { memo, useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Page } from '../../../domain/quran/pages';
import { useAppSelector } from '../../../state/hooks';
import { selectReadingSettings } from '../../../state/readingSettings';
import { mushafLayout, type MushafLayout, type Size } from '../layout';
import { Leaves } from '../Leaves';
import { Zoomable } from '../pager/Zoomable';
import { ReaderFooter, type FooterActions } from '../ReaderFooter';
import { useSession, useSessionState } from '../useSession';
import { MushafPage } from './MushafPage';
import { PageTranslation } from './PageTranslation';
import { VersePanel } from './VersePanel';

interface LeafProps {
  first: Page;
  rested: boolean;
  layout: MushafLayout;
  visibleHeight: number;
}

const Leaf = memo(function Leaf({ first, ...props }: LeafProps): ReactElement {
  const { kind } = props.layout;
  const session = useSession();
  return (
    <View style={styles.leaf}>
      {/* Beside the pages, not around them: iOS does not scroll a view inside one that is being pressed. */}
      <Pressable accessible={false} tabIndex={-1} onPress={session.tapOutside} style={styles.backdrop} />
      <MushafPage page={first} {...props} />
      {kind === 'spread' && <MushafPage page={(first + 1) as Page} {...props} />}
      {kind === 'beside' && <PageTranslation page={first} />}
    </View>
  );
});

export function MushafView({ space, actions }: { space: Size; actions: FooterActions }): ReactElement {
  const window = useWindowDimensions();
  const shown = useAppSelector((state) => selectReadingSettings(state).shown);
  const layout = useMemo(() => mushafLayout(space, window, shown), [space, window, shown]);
  const pagesPerLeaf = layout.kind === 'spread' ? 2 : 1;
  const [visibleHeight, setVisibleHeight] = useState(space.height);
  const barsHidden = useSessionState((state) => state.barsHidden);
  const inPanel = useSessionState(({ selected, explained }) =>
    explained && layout.kind !== 'beside' ? selected : undefined,
  );

  return (
    <>
      <Zoomable
        key={space.width}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > 0 && setVisibleHeight(nativeEvent.layout.height)
        }
      >
        <Leaves
          pagesPerLeaf={pagesPerLeaf}
          width={space.width}
          renderLeaf={(first, rested) => (
            <Leaf first={first} rested={rested} layout={layout} visibleHeight={visibleHeight} />
          )}
        />
      </Zoomable>
      {inPanel ? (
        <VersePanel verse={inPanel} />
      ) : (
        !barsHidden && <ReaderFooter view="mushaf" pagesPerLeaf={pagesPerLeaf} {...actions} />
      )}
    </>
  );
}

// The first page stands on the right, and the odd page of a spread.
const styles = StyleSheet.create({
  leaf: { flex: 1, flexDirection: 'row-reverse', justifyContent: 'center' },
  backdrop: { ...StyleSheet.absoluteFill, cursor: 'auto' },
});
