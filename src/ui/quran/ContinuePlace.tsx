// "Nastavi čitanje" or "Nastavi slušanje": resumes the current place of a mode.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pageOf } from '../../domain/quran/pages';
import { FIRST_VERSE, refOf, surahOf, type VerseId } from '../../domain/quran/verses';
import { i18n } from '../../locale/i18n';
import { useAppSelector } from '../../state/hooks';
import { selectPlaces, type Mode } from '../../state/places';
import { selectReadingSettings } from '../../state/readingSettings';
import { ContinueCard } from '../ContinueCard';
import { useFocusedSelector } from '../useFocusedSelector';
import { preloadPage } from './preloadPage';
import { useOpenReader } from './useOpenReader';

/** The likeliest tap is this one, so its page is fetched once the screen has had its turn. */
const IDLE_MS = 600;

export const placeLabel = (verse: VerseId): string =>
  i18n.t('reader:place', { surah: surahOf(verse).name, ayah: refOf(verse).ayah, page: pageOf(verse) });

export function ContinuePlace({ mode }: { mode: Mode }): ReactElement {
  const { t } = useTranslation('reader');
  const { openAt } = useOpenReader();
  const saved = useFocusedSelector((state) => selectPlaces(state, mode)[0]?.verse);
  const verse = saved ?? FIRST_VERSE;
  const page = pageOf(verse);
  const view = useAppSelector((state) => selectReadingSettings(state).view);
  useEffect(() => {
    const timer = setTimeout(() => void preloadPage(page, view), IDLE_MS);
    return () => clearTimeout(timer);
  }, [page, view]);

  return (
    <ContinueCard
      testID={mode === 'read' ? 'continue-reading' : 'continue-recitation'}
      icon={mode === 'read' ? 'book-outline' : 'headset-outline'}
      title={t(saved ? `continue.${mode}` : `begin.${mode}`)}
      detail={placeLabel(verse)}
      onPress={() => openAt(verse, mode)}
    />
  );
}
