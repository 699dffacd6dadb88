// Values that depend on the time. One timer serves all, and a component renders only when its value changes.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const listeners = new Set<() => void>();
let stop: (() => void) | undefined;

function start(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(tick, 1000 - (Date.now() % 1000));
  };
  // Each tick reads the clock anew, so sleep and a changed clock or zone need no care of their own.
  const tick = (): void => {
    clearTimeout(timer);
    wait();
    listeners.forEach((listener) => listener());
  };
  const waking = AppState.addEventListener('change', tick);
  wait();
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stop = start();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stop?.();
  };
}

/** Calls `read` every second. It must return the very same value while nothing has changed. */
export function useClock<T>(read: (now: number) => T): T {
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}
