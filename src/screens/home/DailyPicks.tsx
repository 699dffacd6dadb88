// Home's four cards: today's verse, hadith, dua and dhikr.
import type { ReactElement } from 'react';
import { pickTypes } from '../../domain/dhikr/picks';
import { useDailyPicks } from '../../ui/content/useDailyPicks';
import { LoadFailed } from '../../ui/LoadFailed';
import { DailyPickCard } from './DailyPickCard';

export function DailyPicks(): ReactElement | null {
  const { value: pickOf, retry } = useDailyPicks();
  if (retry) return <LoadFailed retry={retry} />;
  return (
    <>
      {pickTypes.map((type) => {
        const item = pickOf?.(type);
        return item && <DailyPickCard key={type} type={type} item={item} />;
      })}
    </>
  );
}
