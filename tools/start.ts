// `npm start`: the app's development server and, unless CONTENT_HOST is set, the fixture host.
import { spawn } from 'node:child_process';
import { runCommand } from '../host/cli';
import { DEFAULT_PORT, listen, LOOPBACK } from '../host/listen';
import { run, toolEnv } from './lib/run';
import { root } from './lib/step';

const args = process.argv.slice(2);

/** The same port keeps the browser's stored catalog valid between runs, but any free one will do. */
async function startFixtureHost(): Promise<string> {
  // The host's code reads the Quran's tables, which a fresh clone lacks.
  run('tsx', ['tools/generate.ts', 'quran']);
  const { createFixtureHost } = await import('../host/fixture/fixtureHost');
  const app = await createFixtureHost({});
  const wanted = args.some((arg) => arg.endsWith(`${DEFAULT_PORT}`)) ? 0 : DEFAULT_PORT;
  const url = await listen(app, wanted, LOOPBACK).catch(() => listen(app, 0, LOOPBACK));
  console.log(`Serving test sounds at ${url}`);
  return url;
}

function startExpo(): void {
  const choosesReach = args.some((arg) => /^(--(host|lan|localhost|tunnel|offline)\b|-m$)/.test(arg));
  const noDisplay = process.platform === 'linux' && !process.env.DISPLAY && !process.env.WAYLAND_DISPLAY;
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', ...(choosesReach ? [] : ['--localhost']), ...args],
    {
      cwd: root,
      stdio: 'inherit',
      env: { ...((noDisplay || !process.stdout.isTTY) && { BROWSER: 'none' }), ...toolEnv },
    },
  );
  // The fixture host lives in this process, so each ends with the other.
  process.once('exit', () => expo.kill());
  expo.once('exit', (status) => process.exit(status ?? 1));
}

runCommand(async () => {
  const contentHost = process.env.CONTENT_HOST ?? (await startFixtureHost());
  run('tsx', ['tools/generate.ts'], { CONTENT_HOST: contentHost });
  startExpo();
});
