// `npm run host`: serves a published folder or, with no folder, test sounds.
import type { Express } from 'express';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { runCommand, typedPath } from './cli';
import { createFixtureHost } from './fixture/fixtureHost';
import { switchesSchema } from './fixture/switches';
import { DEFAULT_PORT, listen, LOOPBACK } from './listen';
import { createHost } from './server';

const USAGE = `Usage: npm run host -- [folder] [--port ${DEFAULT_PORT}] [--address ${LOOPBACK}]
With no folder it serves test sounds, and takes these switches:
  --delay <ms>  --status <400-599>  --drop  --only <catalog|audio>  --version <n>`;

const toNumber = (text: string | undefined): number | undefined =>
  text === undefined ? undefined : Number(text);

function publishedHost(folder: string): Express {
  if (!existsSync(join(folder, 'catalog', 'version'))) {
    throw new Error(`${folder} holds no catalog. Serve the folder that "npm run publish-content" wrote.`);
  }
  return createHost(folder);
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      port: { type: 'string', default: `${DEFAULT_PORT}` },
      address: { type: 'string', default: LOOPBACK },
      help: { type: 'boolean' },
      delay: { type: 'string' },
      status: { type: 'string' },
      drop: { type: 'boolean' },
      only: { type: 'string' },
      version: { type: 'string' },
    },
  });
  const { port, address, help, ...flags } = values;
  const [folder, ...surplus] = positionals;
  if (help) return console.log(USAGE);
  // An empty address would mean every interface.
  if (surplus.length > 0 || !address) throw new Error(USAGE);
  if (!/^\d+$/.test(port) || Number(port) > 65535) throw new Error('--port must be from 0 to 65535.');
  if (folder !== undefined && Object.keys(flags).length > 0) {
    throw new Error('The switches exist only for the test sounds, that is, with no folder.');
  }

  const switches = v.parse(switchesSchema, {
    ...flags,
    delay: toNumber(flags.delay),
    status: toNumber(flags.status),
    version: toNumber(flags.version),
  });
  const app = folder === undefined ? await createFixtureHost(switches) : publishedHost(typedPath(folder));
  const url = await listen(app, Number(port), address);
  console.log(`Serving ${folder ?? 'test sounds'} at ${url}`);
});
