// A verse in its place on a text page: under its surah's band if it is the first, and over the page's end if the last.
import { memo, type ReactElement, type RefObject } from 'react';
import { View, type ViewInstance } from 'react-native';
import { pageOf, pageRange } from '../../../domain/quran/pages';
import { surahOf, type VerseId } from '../../../domain/quran/verses';
import { PageEnd } from './PageEnd';
import { SurahOpening } from './SurahOpening';
import { VerseBlock, type VerseBlockProps } from './VerseBlock';

interface Props extends VerseBlockProps {
  /** Where it leaves its view for the page to measure. */
  nodes: RefObject<Map<VerseId, ViewInstance>>;
  screenHeight: number;
}

export const PageVerse = memo(function PageVerse({ nodes, screenHeight, ...block }: Props): ReactElement {
  const { verse, settings } = block;
  const surah = surahOf(verse);
  const page = pageOf(verse);
  const { first, last } = pageRange(page);
  return (
    <View
      ref={(node) => void (node && nodes.current.set(verse, node))}
      // The last verse fills a screen, so that every verse can come to the top.
      style={verse === last && { minHeight: screenHeight }}
    >
      {verse === surah.first && <SurahOpening surah={surah} settings={settings} atTop={verse === first} />}
      <VerseBlock {...block} />
      {verse === last && <PageEnd page={page} />}
    </View>
  );
});
