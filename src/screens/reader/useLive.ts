// Whether a page has its buttons. They stay once the reader has rested on it, since removing them costs as much again.
import { useState } from 'react';

export function useLive(rested: boolean): boolean {
  const [live, setLive] = useState(rested);
  if (rested && !live) setLive(true);
  return live;
}
