// Works through a list a few items at a time, and shows how far it has come.
import { Presets, SingleBar } from 'cli-progress';
import pLimit from 'p-limit';

const AT_ONCE = 4;

export async function withProgress<T>(
  label: string,
  items: T[],
  work: (item: T) => Promise<void>,
): Promise<void> {
  if (items.length === 0) return;
  const bar = new SingleBar(
    // Without a terminal, as in a log, it prints a line now and then.
    {
      format: `${label} [{bar}] {value}/{total}`,
      noTTYOutput: true,
      stream: process.stdout,
      linewrap: true,
      gracefulExit: false,
    },
    Presets.legacy,
  );
  const limit = pLimit(AT_ONCE);
  bar.start(items.length, 0);
  try {
    await limit.map(items, (item) => work(item).then(() => bar.increment()));
  } finally {
    limit.clearQueue();
    bar.stop();
  }
}
