// Checks as much of the phone apps as can be checked without Xcode and the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from '../lib/run';
import { checkAndroidProject } from './android';
import { checkBundles } from './bundles';
import { checkIosProject } from './ios';
import { prebuild } from './prebuild';

async function check(): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'native-check-'));
  process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
  run('tsx', ['tools/generate.ts']);

  const project = join(scratch, 'project');
  prebuild(project);
  await checkAndroidProject(join(project, 'android'));
  checkIosProject(join(project, 'ios'));
  console.log('Both native projects have the expected targets, app group and permissions.');

  checkBundles(join(scratch, 'bundles'));
}

void check();
