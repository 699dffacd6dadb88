// Exports both phone bundles, and checks their size and that they carry all that offline use needs.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { globSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { run } from '../lib/run';
import { root } from '../lib/step';

const PLATFORMS = ['android', 'ios'] as const;
const PAGES = 604;
const ANDROID_LIMIT_BYTES = 10_000_000;
// Hermes ships no compiler for Linux on Arm.
const bytecode = !(process.platform === 'linux' && process.arch === 'arm64');

interface Metadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

/** An exported asset is named by its content's MD5. */
const assetName = (file: string): string =>
  createHash('md5')
    .update(readFileSync(join(root, file)))
    .digest('hex');

export function checkBundles(outDir: string): void {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  run('expo', ['export', ...platforms, '--output-dir', outDir, ...(bytecode ? [] : ['--no-bytecode'])]);

  const { fileMetadata } = JSON.parse(readFileSync(join(outDir, 'metadata.json'), 'utf8')) as Metadata;
  const sizeOf = (path: string): number => statSync(join(outDir, path)).size;
  const pages = globSync('generated/mushaf/**/*.webp', { cwd: root });
  const data = globSync('generated/**/*.data', { cwd: root });
  assert.equal(pages.length, PAGES);

  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const names = new Set(assets.map(({ path }) => basename(path)));
    const missing = [...pages, ...data].filter((file) => !names.has(assetName(file)));
    assert.deepEqual(missing, [], `The ${platform} bundle lacks generated files.`);
    console.log(
      `${platform}: ${megabytes(sizeOf(bundle))} of ${bytecode ? 'Hermes bytecode' : 'JavaScript (no bytecode on this host)'};`,
      `${megabytes(assets.reduce((sum, { path }) => sum + sizeOf(path), 0))} of assets,`,
      `with all ${pages.length} pages and ${data.length} data files.`,
    );
  }
  assert.ok(
    sizeOf(fileMetadata.android.bundle) <= ANDROID_LIMIT_BYTES,
    `The Android bundle is over ${megabytes(ANDROID_LIMIT_BYTES)}.`,
  );
}
