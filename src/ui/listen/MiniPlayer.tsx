// The audio bar, over the tab bar and at the Reader's foot.
import type { ReactElement } from 'react';

export function MiniPlayer(): ReactElement | null {
  return null;
}
