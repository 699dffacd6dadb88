// The text view: large Arabic with the translation under or beside each verse.
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectReadingSettings } from '../../../state/readingSettings';
import type { Size } from '../layout';
import { Leaves } from '../Leaves';
import { ReaderFooter, type FooterActions } from '../ReaderFooter';
import { TextPage } from './TextPage';

export function TextView({ space, actions }: { space: Size; actions: FooterActions }): ReactElement {
  const settings = useAppSelector(selectReadingSettings);
  // Whatever moves the text redraws the page from its top verse, which so stays in view.
  const metrics = [
    settings.arabicSize,
    settings.translationSize,
    settings.shown,
    useWindowDimensions().fontScale,
  ].join();
  return (
    <>
      <Leaves
        pagesPerLeaf={1}
        width={space.width}
        renderLeaf={(page, rested) => (
          <TextPage key={metrics} page={page} rested={rested} settings={settings} {...space} />
        )}
      />
      <ReaderFooter view="text" pagesPerLeaf={1} {...actions} />
    </>
  );
}
