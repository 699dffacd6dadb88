// A page's whole translation, beside its image. Selecting a verse on either side highlights it on both.
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, Text, View, type ScrollViewInstance, type ViewInstance } from 'react-native';
import { textParts, verseInPart } from '../../../device/quranText';
import { pageRange, type Page } from '../../../domain/quran/pages';
import { partOfPage } from '../../../domain/quran/textParts';
import { refOf, surahOf, verseLabel, versesIn, type VerseId } from '../../../domain/quran/verses';
import { reader } from '../../../locale/reader';
import { useAppSelector } from '../../../state/hooks';
import { selectReadingSettings } from '../../../state/readingSettings';
import { IconButton } from '../../../ui/IconButton';
import { LoadFailed } from '../../../ui/LoadFailed';
import { themedStyles, usePalette } from '../../../ui/theme/theme';
import { useLoaded } from '../../../ui/useLoaded';
import { uprightStyle } from '../pager/scrolling';
import { SajdaLabel, Translation } from '../Translation';
import { useHighlighted } from '../useHighlighted';
import { useSession } from '../useSession';
import { useSought } from '../useSought';

const Line = memo(function Line({ verse, text }: { verse: VerseId; text: string }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const size = useAppSelector((state) => selectReadingSettings(state).translationSize);
  const openMenu = (): void => session.set({ menu: { verse } });
  const surah = surahOf(verse);
  return (
    <>
      {surah.first === verse && (
        <Text role="heading" style={styles.surah}>{`${surah.name} · ${surah.meaning}`}</Text>
      )}
      <View style={[styles.line, useHighlighted(verse) && styles.highlighted]}>
        <Pressable
          role="button"
          onPress={() => session.select(verse)}
          onLongPress={openMenu}
          style={styles.target}
        >
          <Text style={[styles.number, { lineHeight: size * 1.5 }]}>{refOf(verse).ayah}</Text>
          <View style={styles.texts}>
            <Translation verse={verse} text={text} size={size} />
            <SajdaLabel verse={verse} />
          </View>
        </Pressable>
        <IconButton
          icon="ellipsis-vertical"
          size={18}
          color={usePalette().accentInk}
          label={`${reader.verseMenu}: ${verseLabel(verse)}`}
          onPress={openMenu}
        />
      </View>
    </>
  );
});

export function PageTranslation({ page }: { page: Page }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { value: part, retry } = useLoaded(partOfPage(page), textParts.load, textParts.peek);
  const sought = useSought(page);
  const scroller = useRef<ScrollViewInstance>(null);
  const nodes = useRef(new Map<VerseId, ViewInstance>());
  const scrolled = useRef(0);

  useEffect(() => {
    const node = session.getState().page === page && nodes.current.get(session.topOf(page));
    if (!node || !scroller.current) return;
    const lowest = node.offsetTop + node.offsetHeight - scroller.current.offsetHeight;
    scroller.current.scrollTo({
      y: Math.min(node.offsetTop, Math.max(scrolled.current, lowest)),
      animated: false,
    });
  }, [session, page, sought, part]);

  return (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      style={styles.column}
      contentContainerStyle={styles.content}
    >
      {retry && <LoadFailed retry={retry} />}
      {part &&
        versesIn(pageRange(page)).map((verse) => (
          <View key={verse} ref={(node) => void (node && nodes.current.set(verse, node))}>
            <Line verse={verse} text={verseInPart(part, verse).bosnian} />
          </View>
        ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  column: { flex: 1, maxWidth: 640, ...uprightStyle },
  content: { padding: 10 },
  surah: { padding: 10, color: palette.accentInk, fontSize: 18, fontWeight: '700' },
  line: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: 10 },
  highlighted: { backgroundColor: palette.highlight },
  target: {
    flex: 1,
    flexDirection: 'row',
    gap: 8,
    minHeight: 44,
    paddingVertical: 9,
    paddingLeft: 6,
    userSelect: 'none',
  },
  number: { minWidth: 28, color: palette.accentInk, fontSize: 14, fontWeight: '700', textAlign: 'right' },
  texts: { flex: 1, gap: 4 },
}));
