// Key-value storage in memory. `before` runs ahead of each operation, and may delay or fail it.
export function memoryStorage(initial: Record<string, string> = {}) {
  const storage = {
    data: new Map(Object.entries(initial)),
    before: (_operation: string, _key?: string): unknown => undefined,
    async getItem(key: string) {
      await storage.before('getItem', key);
      return storage.data.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      await storage.before('setItem', key);
      storage.data.set(key, value);
    },
    async removeItem(key: string) {
      await storage.before('removeItem', key);
      storage.data.delete(key);
    },
    async getAllKeys() {
      await storage.before('getAllKeys');
      return [...storage.data.keys()];
    },
  };
  return storage;
}
