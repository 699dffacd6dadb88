// One page of the text view. It is drawn from its top verse down, so it opens there without scrolling.
import {
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps, type ViewInstance } from 'react-native';
import { textParts, verseInPart } from '../../../device/quranText';
import { pageRange, type Page } from '../../../domain/quran/pages';
import { partOfPage, type TextPart } from '../../../domain/quran/textParts';
import { surahOf, versesIn, type VerseId } from '../../../domain/quran/verses';
import type { ReadingSettings } from '../../../state/readingSettings';
import { LoadFailed } from '../../../ui/LoadFailed';
import { useLoaded } from '../../../ui/useLoaded';
import { WIDE } from '../layout';
import { anchoredProps, holdStill } from '../pager/scrolling';
import { useLive } from '../useLive';
import { useSession } from '../useSession';
import { useSought } from '../useSought';
import { estimateHeight } from './estimate';
import { grown, screenfulFrom } from './growth';
import { PageVerse } from './PageVerse';
import { OPENING_HEIGHT } from './SurahOpening';

interface Props {
  page: Page;
  rested: boolean;
  /** Must not change in a way that moves the text, nor must `width`: give the page a new `key` instead. */
  settings: ReadingSettings;
  width: number;
  height: number;
}

/** With no more than this of a verse left in view, its bar, the next verse is the one on top. */
const BAR_ONLY = 64;

function Verses({ page, rested, settings, width, height, part }: Props & { part: TextPart }): ReactElement {
  const session = useSession();
  const whole = pageRange(page);
  const beside = width >= WIDE && settings.shown === 'both';
  const heightOf = (verse: VerseId): number =>
    estimateHeight(verseInPart(part, verse), settings, width, beside) +
    (surahOf(verse).first === verse ? OPENING_HEIGHT : 0);

  const [drawn, setDrawn] = useState(() => screenfulFrom(session.topOf(page), whole, height, heightOf));
  const scroller = useRef<ScrollViewInstance>(null);
  const nodes = useRef(new Map<VerseId, ViewInstance>());

  const grow = useEffectEvent(() => {
    const next = grown(drawn, whole, height / 2, heightOf);
    if (next) startTransition(() => setDrawn(next));
  });
  useEffect(() => {
    if (!rested) return;
    const timer = setTimeout(() => grow());
    return () => clearTimeout(timer);
  }, [rested, drawn]);
  const live = useLive(rested);

  const firstDrawn = useRef(drawn.first);
  useLayoutEffect(() => {
    const former = firstDrawn.current > drawn.first && nodes.current.get(firstDrawn.current);
    if (former && scroller.current) holdStill(scroller.current, former.offsetTop);
    firstDrawn.current = drawn.first;
  }, [drawn.first]);

  const sought = useSought(page);
  // A sought verse may not be drawn yet; then the scroll waits for the page to grow.
  const found = useRef(sought);
  useEffect(() => {
    const node = sought && sought !== found.current && nodes.current.get(sought.verse);
    if (!node) return;
    found.current = sought;
    scroller.current?.scrollTo({ y: node.offsetTop, animated: false });
  }, [sought, drawn]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const end = nodes.current.get(drawn.last);
    if (layoutMeasurement.height === 0 || !end) return;
    // On a phone an event can arrive after the page has grown, and its offset then points at an earlier verse.
    if (Math.abs(end.offsetTop + end.offsetHeight - contentSize.height) > 2) return;
    const top = versesIn(drawn).find((verse) => {
      const node = nodes.current.get(verse);
      return node && node.offsetTop + node.offsetHeight - BAR_ONLY > contentOffset.y;
    });
    if (top) session.scrolledTo(top);
  };

  return (
    <ScrollView
      {...anchoredProps}
      ref={scroller}
      testID={`text-page-${page}`}
      scrollEventThrottle={100}
      onScroll={onScroll}
      onScrollEndDrag={onScroll}
      onMomentumScrollEnd={onScroll}
    >
      {versesIn(drawn).map((verse) => (
        <PageVerse
          key={verse}
          verse={verse}
          {...verseInPart(part, verse)}
          settings={settings}
          beside={beside}
          live={live}
          nodes={nodes}
          screenHeight={height}
        />
      ))}
    </ScrollView>
  );
}

export const TextPage = memo(function TextPage(props: Props): ReactElement | null {
  const { value: part, retry } = useLoaded(partOfPage(props.page), textParts.load, textParts.peek);
  if (retry) return <LoadFailed retry={retry} />;
  return part ? <Verses {...props} part={part} /> : null;
});
