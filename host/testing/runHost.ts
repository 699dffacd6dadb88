// Starts the host's command on a free port, as an operator does.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import type { Switches } from '../fixture/switches';

export const commandLine = (name: 'serve' | 'publish', args: string[]) =>
  [process.execPath, ['--import', 'tsx', resolve(__dirname, `../${name}.ts`), ...args]] as const;

export type RunningHost = Awaited<ReturnType<typeof runHost>>;

/** With no arguments it is the fixture host. It rejects with the command's message. */
export async function runHost(...args: string[]) {
  const child = spawn(...commandLine('serve', ['--port', '0', ...args]));
  const closed = once(child, 'close');
  const url = await new Promise<string>((started, failed) => {
    let errors = '';
    child.stdout.once('data', (line) => started(/http:\S+/.exec(String(line))![0]));
    child.stderr.on('data', (text) => (errors += text));
    void closed.then(() => failed(new Error(errors)));
  });
  return {
    url,
    /** Replaces all the switches; `{}` ends every fault. */
    async set(switches: Switches) {
      const response = await fetch(`${url}/switches`, { method: 'PUT', body: JSON.stringify(switches) });
      if (!response.ok) throw new Error(await response.text());
    },
    async stop() {
      child.kill();
      await closed;
    },
  };
}
