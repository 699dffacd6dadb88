// A page's image, tinted by the theme, over its verses' areas.
import { Image } from 'expo-image';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pageImage } from '../../../device/mushafPages';
import { textParts, verseInPart } from '../../../device/quranText';
import { IMAGE_WIDTH, type VerseBox } from '../../../domain/quran/mushaf';
import { pageRange, type Page } from '../../../domain/quran/pages';
import { partOfPage } from '../../../domain/quran/textParts';
import { versesIn } from '../../../domain/quran/verses';
import { useAppSelector } from '../../../state/hooks';
import { selectReadingSettings } from '../../../state/readingSettings';
import { LoadFailed } from '../../../ui/LoadFailed';
import { usePalette } from '../../../ui/theme/theme';
import { useLoaded } from '../../../ui/useLoaded';
import type { Size } from '../layout';
import { VerseArea } from './VerseArea';

interface Props {
  page: Page;
  size: Size;
  /** Only a page in view gets them. */
  boxes: VerseBox[] | undefined;
}

function VerseAreas({ page, size, boxes }: Props & { boxes: VerseBox[] }): ReactElement[] {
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

export function PageImage({ page, size, boxes }: Props): ReactElement {
  const { ink } = usePalette();
  const [failed, setFailed] = useState(false);
  const readyBoxes = useDeferredValue(boxes);
  return (
    <View testID={`mushaf-${page}`} style={size}>
      {readyBoxes && <VerseAreas page={page} size={size} boxes={readyBoxes} />}
      {failed ? (
        <LoadFailed retry={() => setFailed(false)} />
      ) : (
        <View style={styles.ink}>
          <Image
            source={pageImage(page)}
            tintColor={ink}
            contentFit="contain"
            // It is bundled, and has to stay sharp when zoomed.
            cachePolicy="none"
            allowDownscaling={false}
            loading="eager"
            accessible={false}
            alt=""
            onError={() => setFailed(true)}
            style={size}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ ink: { pointerEvents: 'none' } });
