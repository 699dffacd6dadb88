// The Reader's foot: the other view, page buttons around the slider, and the reading settings.
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIRST_PAGE, LAST_PAGE, pageRange, toPage, type Page } from '../../domain/quran/pages';
import { surahOf } from '../../domain/quran/verses';
import type { ReadingSettings } from '../../state/readingSettings';
import { IconButton } from '../../ui/IconButton';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme/theme';
import { usePainted } from '../../ui/usePainted';
import { FOOTER_HEIGHT } from './layout';
import { useSession, useSessionState } from './useSession';

export interface FooterActions {
  onView(view: ReadingSettings['view']): void;
  onSettings(): void;
}

interface Props extends FooterActions {
  view: ReadingSettings['view'];
  pagesPerLeaf: number;
}

function PageSlider(): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const session = useSession();
  const page = useSessionState((state) => state.page);
  const [scrubbed, setScrubbed] = useState<Page>();
  const onSettle = (value: number): void => {
    const target = toPage(value);
    setScrubbed(undefined);
    if (!target || target === page) return;
    // The keyboard moves the slider a page at a time; a place for each press would push the others out.
    if (Math.abs(target - page) === 1) session.turnTo(target);
    else session.enter({ page: target, mode: session.getState().mode });
  };
  return (
    <View style={styles.slider}>
      {scrubbed && (
        <View style={styles.bubble}>
          <Text size="label" numberOfLines={1} testID="scrub-label" style={styles.bubbleText}>
            {t('scrub', { surah: surahOf(pageRange(scrubbed).first).name, page: scrubbed })}
          </Text>
        </View>
      )}
      <Slider
        inverted
        label={t('slider')}
        min={FIRST_PAGE}
        max={LAST_PAGE}
        value={page}
        onChange={(value) => setScrubbed(toPage(value))}
        onSettle={onSettle}
      />
    </View>
  );
}

export const ReaderFooter = memo(function ReaderFooter({
  view,
  pagesPerLeaf,
  onView,
  onSettings,
}: Props): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const session = useSession();
  const atStart = useSessionState(({ page }) => page <= pagesPerLeaf);
  const atEnd = useSessionState(({ page }) => page > LAST_PAGE - pagesPerLeaf);
  // The page is painted first.
  if (!usePainted()) return <View style={styles.footer} />;
  const other = view === 'text' ? 'mushaf' : 'text';
  return (
    <View style={styles.footer}>
      <IconButton
        icon={other === 'text' ? 'list-outline' : 'book-outline'}
        label={t(`showView.${other}`)}
        onPress={() => onView(other)}
      />
      <IconButton
        icon="chevron-back"
        label={t('nextPage')}
        disabled={atEnd}
        onPress={() => session.turnBy(1, pagesPerLeaf)}
      />
      <PageSlider />
      <IconButton
        icon="chevron-forward"
        label={t('previousPage')}
        disabled={atStart}
        onPress={() => session.turnBy(-1, pagesPerLeaf)}
      />
      <IconButton icon="text-outline" label={t('settings.title')} onPress={onSettings} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    height: FOOTER_HEIGHT,
    paddingHorizontal: 4,
    backgroundColor: palette.card,
  },
  slider: { flex: 1 },
  bubble: { position: 'absolute', bottom: FOOTER_HEIGHT + 6, left: -84, right: -84, alignItems: 'center' },
  bubbleText: {
    paddingHorizontal: 18,
    paddingVertical: 10,
    overflow: 'hidden',
    borderRadius: 20,
    backgroundColor: palette.well,
  },
}));
