import type { ReactElement } from 'react';

export function DailyPicks(): ReactElement | null {
  return null;
}
