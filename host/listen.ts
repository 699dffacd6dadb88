// Puts a host on a port.
import type { Express } from 'express';
import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';

export const DEFAULT_PORT = 8787;
export const LOOPBACK = '127.0.0.1';

/** Gives the host's address. Port 0 is any free port. */
export async function listen(app: Express, port: number, address: string): Promise<string> {
  const server = app.listen(port, address);
  await once(server, 'listening').catch((cause: Error) => {
    throw new Error(`${cause.message}\nChoose another --port or --address.`, { cause });
  });
  return `http://${isIPv6(address) ? `[${address}]` : address}:${(server.address() as AddressInfo).port}`;
}
