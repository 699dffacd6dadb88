// Builds the production web app, and serves such a build on loopback.
import express from 'express';
import type { Server } from 'node:http';
import { resolve } from 'node:path';
import { run } from './run';

export function buildWeb(outDir: string, env: Record<string, string> = {}): void {
  run('tsx', ['tools/generate.ts'], env);
  run('expo', ['export', '--platform', 'web', '--output-dir', outDir], env);
}

export function serveWeb(dir: string, port: number): Server {
  return express()
    .use(express.static(dir))
    .use(['/assets', '/_expo'], (_request, response) => void response.sendStatus(404))
    .use((_request, response) => response.sendFile('index.html', { root: resolve(dir) }))
    .listen(port, '127.0.0.1');
}
