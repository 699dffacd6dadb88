// Guards the device's storage: a key is written only after it was read, unreadable bytes are never
// replaced nor written, and a failed operation is reported and retried until it succeeds.
import type { KeyValueStorage } from '../../device/keyValue';
import { decode, encode, type Format } from './format';

export type Trouble = 'slow' | 'unreachable' | 'damaged' | 'unsaved';

export interface Vault {
  load<T>(key: string, format: Format<T>): Promise<T | undefined>;
  /**
   * Resolves once the value, or a later one, is stored. `undefined` removes it.
   * Throws on a value that could not be read back, and leaves the stored one.
   */
  save<T>(key: string, format: Format<T>, value: T | undefined): Promise<void>;
  /** What follows the prefix in every stored key that has it. */
  list(prefix: string): Promise<string[]>;
}

/** How long an operation may take before the user is told, and what they are told then or on failure. */
const READING = { patienceMs: 1500, late: 'slow', failed: 'unreachable' } as const;
const WRITING = { patienceMs: 5000, late: 'unsaved', failed: 'unsaved' } as const;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 15_000;

// Unreadable bytes stay where they are, and the value continues under `key~1`, then `key~2`.
// A key's own `~` is escaped, so that it cannot name another key's slot.
const slotOf = (key: string, generation: number): string =>
  key.replace(/%/g, '%25').replace(/~/g, '%7E') + (generation === 0 ? '' : `~${generation}`);
const keyOf = (slot: string): string => slot.replace(/~\d+$/, '').replace(/%7E/g, '~').replace(/%25/g, '%');

export function createVault(
  storage: KeyValueStorage,
  report: (key: string, trouble: Trouble | null) => void,
): Vault {
  const slots = new Map<string, string>();
  const writes = new Map<string, { text: string | undefined; done: Promise<void> }>();
  const troubled = new Set<string>();

  function flag(key: string, trouble: Trouble): void {
    troubled.add(key);
    report(key, trouble);
  }

  async function insist<T>(
    key: string,
    { patienceMs, late, failed }: typeof READING | typeof WRITING,
    operation: () => Promise<T>,
  ): Promise<T> {
    // Async, so that even an operation that throws at once is not reported from inside a reducer.
    const attempt = async (): Promise<{ result: T }> => ({ result: await operation() });
    for (let wait = FIRST_RETRY_MS; ; wait = Math.min(wait * 2, LONGEST_RETRY_MS)) {
      const timer = setTimeout(() => flag(key, late), patienceMs);
      const success = await attempt().catch(() => undefined);
      clearTimeout(timer);
      if (success) {
        if (troubled.delete(key)) report(key, null);
        return success.result;
      }
      flag(key, failed);
      await new Promise((resolve) => setTimeout(resolve, wait));
    }
  }

  async function drain(key: string, slot: string, write: { text: string | undefined }): Promise<void> {
    let written: string | undefined;
    do {
      await insist(key, WRITING, () => {
        written = write.text;
        return written === undefined ? storage.removeItem(slot) : storage.setItem(slot, written);
      });
    } while (written !== write.text);
    writes.delete(key);
  }

  function encodeReadable<T>(key: string, format: Format<T>, value: T): string {
    try {
      const text = encode(format, value);
      decode(format, text);
      return text;
    } catch (error) {
      // redux-persist saves from inside a reducer, where nothing may be dispatched.
      void Promise.resolve().then(() => flag(key, 'unsaved'));
      throw error;
    }
  }

  return {
    async load(key, format) {
      for (let generation = 0; ; generation++) {
        const slot = slotOf(key, generation);
        const text = await insist(key, READING, () => storage.getItem(slot));
        slots.set(key, slot);
        if (text === null) {
          if (generation > 0) report(key, 'damaged');
          return undefined;
        }
        try {
          return decode(format, text);
        } catch {
          slots.delete(key);
        }
      }
    },

    save(key, format, value) {
      const slot = slots.get(key);
      if (slot === undefined) throw new Error(`"${key}" was not read, so it may not be written.`);
      const text = value === undefined ? undefined : encodeReadable(key, format, value);
      const running = writes.get(key);
      if (running) {
        running.text = text;
        return running.done;
      }
      const write = { text, done: Promise.resolve() };
      writes.set(key, write);
      write.done = drain(key, slot, write);
      return write.done;
    },

    async list(prefix) {
      const keys = (await insist(prefix, READING, () => storage.getAllKeys())).map(keyOf);
      return [...new Set(keys.filter((key) => key.startsWith(prefix)))].map((key) =>
        key.slice(prefix.length),
      );
    },
  };
}
