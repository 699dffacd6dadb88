// A page's image, tinted by the theme, over its verses' areas.
import { Image } from 'expo-image';
import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type ViewInstance } from 'react-native';
import { pageImage } from '../../../device/mushafPages';
import { textParts, verseInPart } from '../../../device/quranText';
import { IMAGE_WIDTH, verseAtPoint, type VerseBox } from '../../../domain/quran/mushaf';
import { pageRange, type Page } from '../../../domain/quran/pages';
import { partOfPage } from '../../../domain/quran/textParts';
import { versesIn, type VerseId } from '../../../domain/quran/verses';
import { useAppSelector } from '../../../state/hooks';
import { selectReadingSettings } from '../../../state/readingSettings';
import { LoadFailed } from '../../../ui/LoadFailed';
import { usePalette } from '../../../ui/theme/theme';
import { useLoaded } from '../../../ui/useLoaded';
import type { Size } from '../layout';
import { useSession } from '../useSession';
import { VerseArea } from './VerseArea';

interface Props {
  page: Page;
  size: Size;
  boxes: VerseBox[] | undefined;
  /** Whether the verses' areas are drawn yet. Taps do not wait for them. */
  live: boolean;
}

function VerseAreas({
  page,
  size,
  boxes,
}: Pick<Props, 'page' | 'size'> & { boxes: VerseBox[] }): ReactElement[] {
  const { value: part } = useLoaded(partOfPage(page), textParts.load, textParts.peek);
  const language = useAppSelector((state) =>
    selectReadingSettings(state).shown === 'arabic' ? 'arabic' : 'bosnian',
  );
  const verses = useMemo(
    () =>
      versesIn(pageRange(page)).map((verse) => ({
        verse,
        boxes: boxes.filter((box) => box.verse === verse),
      })),
    [page, boxes],
  );
  return verses.map((area) => (
    <VerseArea
      key={area.verse}
      {...area}
      scale={size.width / IMAGE_WIDTH}
      spoken={part && verseInPart(part, area.verse)[language]}
    />
  ));
}

export const PageImage = memo(function PageImage({ page, size, boxes, live }: Props): ReactElement {
  const { ink } = usePalette();
  const [failed, setFailed] = useState(false);
  const session = useSession();
  const area = useRef<ViewInstance>(null);
  const touched = useRef<VerseId>(undefined);

  const onPressIn: PressableProps['onPressIn'] = ({ nativeEvent: { pageX, pageY } }) => {
    // The measured size includes any zoom.
    const { left, top, width } = area.current!.getBoundingClientRect();
    const scale = IMAGE_WIDTH / width;
    touched.current = verseAtPoint(boxes ?? [], (pageX - left) * scale, (pageY - top) * scale);
  };

  return (
    <Pressable
      ref={area}
      testID={`mushaf-${page}`}
      accessible={false}
      tabIndex={-1}
      onPressIn={onPressIn}
      onPress={() => (touched.current ? session.tap(touched.current) : session.tapOutside())}
      onLongPress={() => touched.current && session.set({ menu: { verse: touched.current } })}
      style={size}
    >
      {live && boxes && <VerseAreas page={page} size={size} boxes={boxes} />}
      {failed ? (
        <LoadFailed retry={() => setFailed(false)} />
      ) : (
        <Image
          aria-hidden
          source={pageImage(page)}
          // In a browser only a placeholder is in the first frame; the source follows a render later.
          placeholder={Platform.OS === 'web' ? pageImage(page) : undefined}
          placeholderContentFit="contain"
          tintColor={ink}
          contentFit="contain"
          // It is bundled, and has to stay sharp when zoomed.
          cachePolicy="none"
          allowDownscaling={false}
          loading="eager"
          accessible={false}
          alt=""
          onError={() => setFailed(true)}
          style={[size, styles.ink]}
        />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({ ink: { pointerEvents: 'none' } });
