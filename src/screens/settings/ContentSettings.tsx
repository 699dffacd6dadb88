import type { ReactElement } from 'react';

export function ContentSettings(): ReactElement | null {
  return null;
}
