// Keeps an asynchronous job from overlapping itself.

/** Calls made during a run fold into one more run after it. Each call resolves when its run has ended. */
export function latestOnly(job: () => Promise<void>): () => Promise<void> {
  let running = Promise.resolve();
  let waiting: Promise<void> | undefined;
  const start = (): Promise<void> => {
    waiting = undefined;
    return (running = job());
  };
  return () => (waiting ??= running.then(start, start));
}
