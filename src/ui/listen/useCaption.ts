// The line under the playing item's title: that it is loading, or else its verse and who is heard.
import { useTranslation } from 'react-i18next';
import { refOf } from '../../domain/quran/verses';
import { useAppSelector } from '../../state/hooks';
import { selectNowPlaying } from '../../state/listening/nowPlaying';

export const joinDetails = (...details: (string | false | undefined)[]): string =>
  details.filter(Boolean).join(' · ');

export function useCaption(author: string | undefined): string {
  const { t } = useTranslation(['listen', 'common']);
  const verse = useAppSelector((state) => selectNowPlaying(state).verse);
  const loading = useAppSelector((state) => selectNowPlaying(state).status === 'loading');
  if (loading) return t('common:loading');
  return joinDetails(verse && t('player.verse', { ayah: refOf(verse).ayah }), author);
}
