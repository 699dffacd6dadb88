// Operators' folders for tests, and the publisher's command run on them.
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Catalog } from '../../src/domain/catalog/catalog';
import { commandLine } from './runHost';

/** MPEG-2 Layer III, 16 kHz, 16 kbps, mono: 72 bytes last 36 ms. */
const FRAME = Buffer.concat([Buffer.from([0xff, 0xf3, 0x28, 0xc0]), Buffer.alloc(68)]);

/** 25 frames last 0.9 s. */
export const silence = (frames = 25) => Buffer.concat(Array(frames).fill(FRAME));

/** With the first frame in which an encoder states the length. */
export function withLengthHeader(frames: number) {
  const header = Buffer.alloc(216);
  header.set([0xff, 0xf3, 0x68, 0xc0]);
  header.write('Info\0\0\0\x0f', 13);
  header.writeUInt32BE(frames, 21);
  header.writeUInt32BE(header.length + frames * FRAME.length, 25);
  return Buffer.concat([header, silence(frames)]);
}

export function writeFiles(folder: string, files: Record<string, Buffer | string>) {
  for (const [path, data] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), data);
  }
}

const roots: string[] = [];
afterAll(() => roots.forEach((root) => rmSync(root, { recursive: true, force: true })));

export function workspace(files: Record<string, Buffer | string>) {
  const root = mkdtempSync(join(tmpdir(), 'host-test-'));
  roots.push(root);
  const source = join(root, 'Moji snimci');
  const out = join(root, '.site', 'published');
  mkdirSync(source);
  writeFiles(source, files);
  const readJson = (name: string) => JSON.parse(readFileSync(join(out, 'catalog', name), 'utf8'));
  const version = (): number => readJson('version').version;
  return {
    root,
    source,
    out,
    version,
    catalog: (): Catalog => readJson(`${version()}`),
    publish: (args = [source, '--out', out]) =>
      spawnSync(...commandLine('publish', args), { encoding: 'utf8' }),
  };
}
