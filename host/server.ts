// Serves a published folder: the catalog's versions and the audio, and nothing else.
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { realpathSync } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { AUDIO_PATH } from '../src/domain/catalog/catalog';

/** What the fixture host adds. */
interface Extras {
  /** Runs ahead of CORS, so pages of other origins cannot call it. */
  control: RequestHandler;
  intercept: RequestHandler;
}

const REVALIDATE = 'no-cache';
const FOREVER = 'public, max-age=31536000, immutable';

const answerWithStatus: ErrorRequestHandler = (error: { status?: number }, _request, response, _next) => {
  if (response.headersSent) return void response.destroy();
  response.removeHeader('Content-Encoding');
  response.set('Cache-Control', 'no-store').sendStatus(error.status ?? 500);
};

export function createHost(folder: string, extras?: Extras): Express {
  const root = realpathSync(folder);
  // A published file never changes, but a fixture's fault must reach a client that has the file already.
  const lasting = extras ? REVALIDATE : FOREVER;

  /** False also for a link that leads out of the folder. */
  const holds = (path: string): Promise<boolean> =>
    realpath(join(root, path)).then(
      (real) => real.startsWith(root + sep),
      () => false,
    );

  const sendFile =
    (cacheControl: string, type?: string): RequestHandler =>
    async (request, response, next) => {
      if (!(await holds(request.path))) return next();
      const gzip = type && request.acceptsEncodings('gzip') && (await holds(`${request.path}.gz`));
      if (type) response.type(type).vary('Accept-Encoding');
      if (gzip) response.set('Content-Encoding', 'gzip');
      response.set('Cache-Control', cacheControl).sendFile(request.path + (gzip ? '.gz' : ''), { root });
    };

  const app = express().disable('x-powered-by');
  if (extras) app.use(extras.control);
  app.use(cors({ methods: ['GET', 'HEAD'], exposedHeaders: ['Accept-Ranges', 'Content-Range', 'ETag'] }));
  if (extras) app.use(extras.intercept);
  return app
    .get(/^\/catalog\/version$/, sendFile(REVALIDATE, 'json'))
    .get(/^\/catalog\/\d+$/, sendFile(lasting, 'json'))
    .get(AUDIO_PATH, sendFile(lasting))
    .use((_request, _response, next) => next({ status: 404 }))
    .use(answerWithStatus);
}
