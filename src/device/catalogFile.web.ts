// The last fetched catalog, in the browser's Cache Storage, which replaces an entry whole.
import type * as phone from './catalogFile';

const CACHE = 'catalog';
const KEY = '/catalog.json';

export const readCatalogFile: typeof phone.readCatalogFile = async () =>
  (await caches.match(KEY, { cacheName: CACHE }))?.text();

export const writeCatalogFile: typeof phone.writeCatalogFile = async (text) =>
  (await caches.open(CACHE)).put(KEY, new Response(text));
