// Writes the build's settings to a module. Metro would cache an inlined environment variable across builds.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Step } from '../lib/step';

const contentHost = process.env.CONTENT_HOST?.trim().replace(/\/+$/, '') || null;

export const step: Step = {
  inputs: ['tools/config/*'],
  variant: contentHost ?? '',
  run(outDir) {
    if (contentHost && !/^https?:$/.test(URL.parse(contentHost)?.protocol ?? '')) {
      throw new Error(
        `CONTENT_HOST must be an http(s) address such as https://example.org, not "${contentHost}".`,
      );
    }
    writeFileSync(
      join(outDir, 'config.ts'),
      `export const contentHost: string | null = ${JSON.stringify(contentHost)};\n`,
    );
  },
};
