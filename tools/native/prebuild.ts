// Generates the native projects from a copy of their inputs, since prebuild writes into the folder it runs in.
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { run } from '../lib/run';
import { root } from '../lib/step';

const INPUTS = [
  'package.json',
  'app.config.ts',
  'targets',
  'tools/native',
  'generated/branding',
  'generated/tones',
];

export function prebuild(project: string): void {
  for (const input of INPUTS) cpSync(join(root, input), join(project, input), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');
  run('expo', ['prebuild', project, '--no-install'], { CI: '1' });
}
