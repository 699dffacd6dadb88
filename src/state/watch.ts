// Runs side effects from state, outside React.
import { shallowEqual } from 'react-redux';
import type { AppStore, RootState } from './types';

/** Runs the effect now and whenever the selection changes (compared one level deep). Returns a stop function. */
export function watchState<T>(
  store: AppStore,
  select: (state: RootState) => T,
  effect: (value: T) => void,
): () => void {
  let last = select(store.getState());
  const stop = store.subscribe(() => {
    const value = select(store.getState());
    if (shallowEqual(value, last)) return;
    last = value;
    effect(value);
  });
  effect(last);
  return stop;
}

/** Resolves as soon as the condition holds. */
export function whenState(store: AppStore, holds: (state: RootState) => boolean): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (!holds(store.getState())) return;
      stop();
      resolve();
    };
    const stop = store.subscribe(check);
    check();
  });
}
