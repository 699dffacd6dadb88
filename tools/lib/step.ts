// A generator step: it fills `generated/<name>/` and is skipped while its inputs stay the same.
import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const root = resolve(__dirname, '../..');

export interface Step {
  /** Globs, relative to the project, of every file that decides the output. */
  inputs: string[];
  /** Any other value that decides the output. */
  variant?: string;
  /** `outDir` is empty, or holds what an interrupted run with the same inputs had written. */
  run(outDir: string): Promise<void> | void;
}

function digest(step: Step): string {
  const hash = createHash('sha256').update(step.variant ?? '');
  const files = globSync([...step.inputs, 'tools/lib/{step,dataFiles}.ts'], { cwd: root });
  for (const file of files.filter((name) => !name.includes('.test.')).sort()) {
    const path = join(root, file);
    if (statSync(path).isFile()) hash.update(file).update(readFileSync(path));
  }
  return hash.digest('hex');
}

export async function runStep(name: string, step: Step): Promise<void> {
  const outDir = join(root, 'generated', name);
  const key = digest(step);
  const started = join(outDir, `.started-${key}`);
  const finished = join(outDir, `.finished-${key}`);
  if (existsSync(finished)) return;

  console.log(`Generating ${name}`);
  if (!existsSync(started)) rmSync(outDir, { recursive: true, force: true });
  mkdirSync(outDir, { recursive: true });
  writeFileSync(started, '');
  await step.run(outDir);
  writeFileSync(finished, '');
}
