import { symlinkSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { silence, workspace, writeFiles } from './testing/folders';
import { runHost, type RunningHost } from './testing/runHost';

const site = workspace({ 'lectures/Sabur.mp3': silence() });
let host: RunningHost;
let audio: string;

beforeAll(async () => {
  site.publish();
  host = await runHost(site.out);
  audio = host.url + site.catalog().audio[0].url;
});
afterAll(() => host.stop());

/** Unlike `fetch`, it sends the path and the headers as they are. */
const statusOf = (path: string, headers = {}) =>
  new Promise((resolve) =>
    get(host.url, { path, headers }, (response) => resolve(response.resume().statusCode)),
  );

test('listens on loopback', () => {
  expect(new URL(host.url).hostname).toBe('127.0.0.1');
});

test.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('serves the catalog as JSON to a client that accepts %s', async (accepted, encoding) => {
  const response = await fetch(`${host.url}/catalog/1`, { headers: { 'Accept-Encoding': accepted } });
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('content-type')).toContain('application/json');
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(await response.json()).toEqual(site.catalog());
});

test('serves a range of the audio, which caches may keep and any origin may read', async () => {
  const response = await fetch(audio, { headers: { Range: 'bytes=72-75' } });
  expect(response.status).toBe(206);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-range': 'bytes 72-75/1800',
    'content-type': 'audio/mpeg',
    'cache-control': 'public, max-age=31536000, immutable',
    'access-control-allow-origin': '*',
  });
  expect(Buffer.from(await response.arrayBuffer())).toEqual(silence().subarray(72, 76));
});

test('an error is never cached, and any origin may read it', async () => {
  const beyond = await fetch(audio, { headers: { Range: 'bytes=9000-' } });
  const absent = await fetch(`${host.url}/catalog/99`);
  expect([beyond.status, absent.status]).toEqual([416, 404]);
  for (const { headers } of [beyond, absent]) {
    expect([headers.get('cache-control'), headers.get('access-control-allow-origin')]).toEqual([
      'no-store',
      '*',
    ]);
  }
});

test('the version is revalidated, and a new one is served without a restart', async () => {
  const first = await fetch(`${host.url}/catalog/version`);
  expect([await first.json(), first.headers.get('cache-control')]).toEqual([{ version: 1 }, 'no-cache']);
  const ifChanged = { 'If-None-Match': first.headers.get('etag') };
  expect(await statusOf('/catalog/version', ifChanged)).toBe(304);
  site.publish();
  expect(await statusOf('/catalog/version', ifChanged)).toBe(200);
});

test('serves nothing but the catalog and audio of its folder', async () => {
  writeFiles(site.out, {
    '../outside.mp3': 'private',
    'notes.txt': 'private',
    'audio/.draft/a.mp3': 'private',
  });
  symlinkSync(join(site.out, '../outside.mp3'), join(site.out, 'audio/link.mp3'));
  symlinkSync(join(site.out, '..'), join(site.out, 'audio/up'));
  const paths = [
    '/',
    '/notes.txt',
    '/audio/',
    '/../outside.mp3',
    '/audio/../../outside.mp3',
    '/audio/%2e%2e/%2e%2e/outside.mp3',
    '/audio/link.mp3',
    '/audio/up/outside.mp3',
    '/audio/.draft/a.mp3',
    '/audio/%00.mp3',
  ];
  for (const path of paths) expect([path, await statusOf(path)]).toEqual([path, 404]);
});

test('has no switches', async () => {
  await expect(host.set({ status: 503 })).rejects.toThrow('Not Found');
  expect((await fetch(audio)).status).toBe(200);
  await expect(runHost(site.out, '--drop')).rejects.toThrow('only for the test sounds');
});

test('names the cause when it cannot start', async () => {
  await expect(runHost(site.source)).rejects.toThrow('holds no catalog');
  await expect(runHost(site.out, '--port', new URL(host.url).port)).rejects.toThrow('another --port');
  await expect(runHost('--port', 'abc')).rejects.toThrow('--port must be');
});
