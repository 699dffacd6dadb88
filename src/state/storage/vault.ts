// Guards the device's storage: a key is written only after it was read, unreadable bytes are never
// replaced, and a failed operation is reported and retried until it succeeds.
import type { KeyValueStorage } from '../../device/keyValue';
import { decode, encode, type Format } from './format';

export type Trouble = 'slow' | 'unreachable' | 'damaged' | 'unsaved';

export interface Vault {
  load<T>(key: string, format: Format<T>): Promise<T | undefined>;
  /** Resolves once the value, or a later one, is stored. `undefined` removes it. */
  save<T>(key: string, format: Format<T>, value: T | undefined): Promise<void>;
  /** What follows the prefix in every stored key that has it. */
  list(prefix: string): Promise<string[]>;
}

const SLOW_MS = 1500;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 15_000;

// Unreadable bytes stay where they are, and the value continues under `key~1`, then `key~2`.
const slotOf = (key: string, generation: number): string => (generation === 0 ? key : `${key}~${generation}`);

export function createVault(
  storage: KeyValueStorage,
  report: (key: string, trouble: Trouble | null) => void,
): Vault {
  const slots = new Map<string, string>();
  const writes = new Map<string, { text: string | undefined; done: Promise<void> }>();

  async function insist<T>(key: string, trouble: Trouble, operation: () => Promise<T>): Promise<T> {
    for (let wait = FIRST_RETRY_MS; ; wait = Math.min(wait * 2, LONGEST_RETRY_MS)) {
      try {
        const result = await operation();
        if (wait > FIRST_RETRY_MS) report(key, null);
        return result;
      } catch {
        report(key, trouble);
        await new Promise((resolve) => setTimeout(resolve, wait));
      }
    }
  }

  function read<T>(key: string, operation: () => Promise<T>): Promise<T> {
    return insist(key, 'unreachable', async () => {
      let slow = false;
      const timer = setTimeout(() => {
        slow = true;
        report(key, 'slow');
      }, SLOW_MS);
      const result = await operation().finally(() => clearTimeout(timer));
      if (slow) report(key, null);
      return result;
    });
  }

  async function drain(key: string, slot: string, write: { text: string | undefined }): Promise<void> {
    let written: string | undefined;
    do {
      await insist(key, 'unsaved', () => {
        written = write.text;
        return written === undefined ? storage.removeItem(slot) : storage.setItem(slot, written);
      });
    } while (written !== write.text);
    writes.delete(key);
  }

  return {
    async load(key, format) {
      for (let generation = 0; ; generation++) {
        const slot = slotOf(key, generation);
        const text = await read(key, () => storage.getItem(slot));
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
      const text = value === undefined ? undefined : encode(format, value);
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
      const keys = await read(prefix, () => storage.getAllKeys());
      const names = keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
      return [...new Set(names.map((name) => name.replace(/~\d+$/, '')))];
    },
  };
}
