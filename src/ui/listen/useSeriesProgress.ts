// How much of a series has been heard: its completed episodes out of all.
import { useTranslation } from 'react-i18next';
import type { Series } from '../../domain/catalog/catalog';
import { useAppSelector } from '../../state/hooks';
import { selectCompletedCount } from '../../state/listening/progress';

export function useSeriesProgress({ episodeIds }: Series): { share: number; label: string } {
  const { t } = useTranslation('listen');
  const completed = useAppSelector((state) => selectCompletedCount(state, episodeIds));
  const total = episodeIds.length;
  const percent = Math.floor((completed * 100) / total);
  return { share: completed / total, label: t('series.progress', { completed, total, percent }) };
}
