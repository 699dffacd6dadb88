// `npm run host`: serves a published folder or, with no folder, test sounds.
import type { Express } from 'express';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { isIPv6, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { runCommand, typedPath } from './cli';
import { createFixtureHost } from './fixture/fixtureHost';
import { switchesSchema } from './fixture/switches';
import { createHost } from './server';

const USAGE = `Usage: npm run host -- [folder] [--port 8787] [--address 127.0.0.1]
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
      port: { type: 'string', default: '8787' },
      address: { type: 'string', default: '127.0.0.1' },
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
  const server = app.listen(Number(port), address);
  await once(server, 'listening').catch((error: Error) => {
    throw new Error(`${error.message}\nChoose another --port or --address.`);
  });
  const url = `http://${isIPv6(address) ? `[${address}]` : address}:${(server.address() as AddressInfo).port}`;
  console.log(`Serving ${folder ?? 'test sounds'} at ${url}`);
});
