import type { ReactElement } from 'react';

export function GoalsTile(): ReactElement | null {
  return null;
}
