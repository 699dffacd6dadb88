import type { ReactElement } from 'react';

export function ListeningTile(): ReactElement | null {
  return null;
}
