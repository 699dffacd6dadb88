// All 114 surahs. One screenful is painted first, and the rest follow without blocking input.
import { memo, startTransition, useEffect, useState, type ReactElement } from 'react';
import { surahs } from '../../domain/quran/verses';
import { useOpenReader } from '../../ui/quran/useOpenReader';
import { SurahRow } from '../../ui/search/SurahRow';

const FIRST_ROWS = 9;
const ROWS_PER_STEP = 15;

export const SurahList = memo(function SurahList(): ReactElement {
  const { openAt } = useOpenReader();
  const [count, setCount] = useState(FIRST_ROWS);
  useEffect(() => {
    if (count >= surahs.length) return;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + ROWS_PER_STEP)));
    return () => cancelAnimationFrame(frame);
  }, [count]);
  return (
    <>
      {surahs.slice(0, count).map((surah) => (
        <SurahRow key={surah.number} surah={surah} onOpen={openAt} />
      ))}
    </>
  );
});
