// Runs every `tools/<name>/step.ts`, or only those named on the command line.
import { globSync } from 'node:fs';
import { dirname } from 'node:path';
import { runStep, type Step } from './lib/step';

async function generate(only: string[]): Promise<void> {
  const found = globSync('*/step.ts', { cwd: __dirname, exclude: ['lib/*'] })
    .map(dirname)
    .sort();
  // The other steps import the domain, which reads the tables that `quran` writes.
  for (const name of new Set(['quran', ...(only.length > 0 ? only : found)])) {
    const { step } = (await import(`./${name}/step.ts`)) as { step: Step };
    await runStep(name, step);
  }
}

void generate(process.argv.slice(2));
