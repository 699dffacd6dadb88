// Today's verse, hadith, dua or dhikr. Home's cards and the daily reminder open it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pickTypes } from '../../domain/dhikr/picks';
import { ItemScreen } from '../../ui/content/ItemScreen';
import { useDailyPicks } from '../../ui/content/useDailyPicks';
import { NotFound } from '../../ui/NotFound';
import type { ScreenProps } from '../../ui/routes';

export function DailyPickScreen({ route }: ScreenProps<'DailyPick'>): ReactElement {
  const { t } = useTranslation('dhikr');
  const { value: pickOf, retry } = useDailyPicks();
  const type = pickTypes.find((known) => known === route.params.type);
  if (!type) return <NotFound />;
  return <ItemScreen title={t(`daily.${type}`)} item={{ value: pickOf?.(type), retry }} />;
}
