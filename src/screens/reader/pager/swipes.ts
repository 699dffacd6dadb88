// A phone's scroll view follows a swipe by itself, off the JavaScript thread.
import type { ScrollViewInstance } from 'react-native';

export interface SwipeListener {
  onSlide(): void;
  /** Has to scroll the pager by that many leaves before the next frame. */
  onTurn(leaves: number): void;
}

/** Returns a function that stops following. */
export function followSwipes(
  _pager: ScrollViewInstance,
  _width: number,
  _listener: SwipeListener,
): () => void {
  return () => undefined;
}
