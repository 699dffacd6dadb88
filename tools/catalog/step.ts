// Writes a digest of the bundled texts, by which an updated app knows that they are newer than its stored ones.
import { hash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadContent } from '../content/load';
import { step as content } from '../content/step';
import type { Step } from '../lib/step';

export const step: Step = {
  inputs: [...content.inputs, 'tools/catalog/*'],
  run(outDir) {
    const digest = hash('sha256', JSON.stringify(loadContent()));
    writeFileSync(join(outDir, 'digest.ts'), `export const bundleDigest: string = '${digest}';\n`);
  },
};
