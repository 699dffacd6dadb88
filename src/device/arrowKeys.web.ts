// The left and right arrow keys, unless a field or a dialog has the keyboard.
import type * as phone from './arrowKeys';

export const onArrowKey: typeof phone.onArrowKey = (listener) => {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== 'ArrowLeft' && event.key !== 'ArrowRight') return;
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    if (event.target instanceof HTMLInputElement || document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    listener(event.key === 'ArrowLeft' ? 'left' : 'right');
  };
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
};
