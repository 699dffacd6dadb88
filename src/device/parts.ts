// Loads the numbered parts of a generated data set on demand, and keeps the latest few in memory.
import { readDataFile } from './dataFile';

export interface Parts<T> {
  /** The part, if it is in memory. */
  peek(index: number): T | undefined;
  load(index: number): Promise<T>;
}

const KEPT = 12;

export function createParts<T>(assetOf: (index: number) => number | Promise<number>): Parts<T> {
  const entries = new Map<number, { loading: Promise<T>; part?: T }>();

  async function read(index: number): Promise<T> {
    return readDataFile<T>(await assetOf(index));
  }

  return {
    peek: (index) => entries.get(index)?.part,
    load(index) {
      let entry = entries.get(index);
      if (!entry) {
        const created: { loading: Promise<T>; part?: T } = { loading: read(index) };
        created.loading.then(
          (part) => (created.part = part),
          () => entries.delete(index),
        );
        entry = created;
      }
      // A Map keeps insertion order, so its first key is the least recently asked for.
      entries.delete(index);
      entries.set(index, entry);
      if (entries.size > KEPT) entries.delete(entries.keys().next().value!);
      return entry.loading;
    },
  };
}
