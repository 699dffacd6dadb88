// Installs the dependencies when they are missing or stale. It runs before any package exists.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const stamp = 'node_modules/.installed';
// An `npm pack` archive carries no lock file.
const locked = existsSync('package-lock.json');
const wanted = () =>
  createHash('sha256')
    .update(readFileSync('package.json'))
    .update(readFileSync('package-lock.json'))
    .digest('hex');

if (!locked || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== wanted()) {
  const command = `npm ${locked ? 'ci' : 'install'} --include=dev --loglevel=error`;
  const { status } = spawnSync(command, { stdio: 'inherit', shell: true });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, wanted());
}
