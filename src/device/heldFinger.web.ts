// A browser turns a lifted finger into a click on whatever is under it by then.
import type * as phone from './heldFinger';

export const ignoreHeldFinger: typeof phone.ignoreHeldFinger = () => {
  const listening = new AbortController();
  const stop = (): void => listening.abort();
  const options = { capture: true, signal: listening.signal };
  document.addEventListener('touchend', (event) => event.preventDefault(), options);
  document.addEventListener('touchstart', stop, options);
  return stop;
};
