// A mushaf page in its rounded frame. It scrolls when its space is short, keeping the chosen verse in sight.
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
  type TextStyle,
} from 'react-native';
import { boxParts } from '../../../device/mushafPages';
import { IMAGE_WIDTH } from '../../../domain/quran/mushaf';
import { hizbOf, juzOf, pageRange, type Page } from '../../../domain/quran/pages';
import { partOfPage } from '../../../domain/quran/textParts';
import { surahOf } from '../../../domain/quran/verses';
import { i18n } from '../../../locale/i18n';
import { themedStyles } from '../../../ui/theme/theme';
import { useLoaded } from '../../../ui/useLoaded';
import { FRAME_FOOT, FRAME_HEAD, FRAME_MARGIN, type MushafLayout } from '../layout';
import { uprightStyle } from '../pager/scrolling';
import { useLive } from '../useLive';
import { useSession, useSessionState } from '../useSession';
import { useSought } from '../useSought';
import { CornerButtons } from './CornerButtons';
import { PageImage } from './PageImage';

interface Props {
  page: Page;
  rested: boolean;
  layout: MushafLayout;
  /** Less than the page's height when the space is short, or the verse's panel is open. */
  visibleHeight: number;
}

/** Under this width the frame's head has room for the surah alone. */
const NARROW = 330;

export function MushafPage({ page, rested, layout, visibleHeight }: Props): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const zoomed = useSessionState((state) => state.zoomed);
  const sought = useSought(page);
  const boxes = useLoaded(partOfPage(page), boxParts.load, boxParts.peek).value?.[page];
  const live = useLive(rested);
  const { first } = pageRange(page);

  const scale = layout.image.width / IMAGE_WIDTH;
  const imageTop = (layout.page.height - layout.image.height + FRAME_HEAD - FRAME_FOOT) / 2;
  const scroller = useRef<ScrollViewInstance>(null);
  const scrolled = useRef(0);

  const reveal = useEffectEvent(() => {
    const lines = boxes?.filter(({ verse }) => verse === session.topOf(page)) ?? [];
    const [start, end] = [lines[0], lines.at(-1)];
    if (!start || !end) return;
    const top = start.verse === first ? 0 : imageTop + start.y * scale;
    const bottom = imageTop + (end.y + end.height) * scale + FRAME_MARGIN;
    scrolled.current = Math.min(top, Math.max(scrolled.current, bottom - visibleHeight));
    scroller.current?.scrollTo({ y: scrolled.current, animated: false });
  });
  useEffect(() => {
    if (visibleHeight < layout.page.height) reveal();
  }, [sought, boxes, visibleHeight, layout.page.height]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    const moved = layoutMeasurement.height > 0 && Math.abs(contentOffset.y - scrolled.current) > 1;
    scrolled.current = contentOffset.y;
    // With the whole page in sight, or a verse chosen, the scroll position says nothing about the place.
    if (!moved || session.getState().selected || layout.page.height <= layoutMeasurement.height + 1) return;
    const top = boxes?.find(({ y, height }) => imageTop + (y + height / 2) * scale > contentOffset.y);
    if (top) session.scrolledTo(top.verse);
  };

  const narrow = layout.page.width < NARROW;
  const juzAndHizb = i18n.t('reader:juzAndHizb', { juz: juzOf(first), hizb: hizbOf(first) });
  const label = (text: string, style?: TextStyle): ReactElement => (
    <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={[styles.label, style]}>
      {text}
    </Text>
  );

  return (
    <ScrollView
      ref={scroller}
      bounces={false}
      scrollEnabled={!zoomed}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={onScroll}
      onScrollEndDrag={onScroll}
      onMomentumScrollEnd={onScroll}
      style={[styles.scroller, { width: layout.page.width }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => session.tapOutside()}
        style={[styles.page, layout.page]}
      >
        <View style={styles.frame} />
        <View style={styles.head}>
          {label(surahOf(first).name, styles.surah)}
          {!narrow && label(juzAndHizb)}
        </View>
        <PageImage page={page} size={layout.image} boxes={boxes} live={live} />
        {label(narrow ? `${page} · ${juzAndHizb}` : String(page), styles.foot)}
        <CornerButtons page={page} />
      </Pressable>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0, ...uprightStyle },
  page: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: FRAME_MARGIN,
    cursor: 'auto',
    userSelect: 'none',
  },
  frame: {
    ...StyleSheet.absoluteFill,
    marginVertical: FRAME_MARGIN,
    marginHorizontal: 4,
    borderRadius: 30,
    borderWidth: 2,
    borderColor: palette.frame,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 8,
    height: FRAME_HEAD,
    paddingHorizontal: 48,
  },
  label: { color: palette.accentInk, fontSize: 13, fontWeight: '600' },
  surah: { flex: 1 },
  foot: { height: FRAME_FOOT, lineHeight: FRAME_FOOT - 4 },
}));
