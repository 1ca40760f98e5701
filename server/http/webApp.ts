// Serves the browser build of the app under /app/.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import files from '@fastify/static';
import type { Feature } from '../context';
import { PUBLIC } from './access';
import { Refusal } from './errors';

/** Expo puts a hash of the content into the name of every script, font and image. */
const HASHED = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

export const serveWebApp: Feature = async (app, { config: { webDir } }) => {
  const options = { config: PUBLIC, schema: { hide: true } };
  for (const path of ['/', '/app']) app.get(path, options, (_, reply) => reply.redirect('/app/'));

  if (!webDir || !existsSync(join(webDir, 'index.html'))) {
    app.get('/app/*', options, () => {
      throw new Refusal(404, 'not_found', 'The browser app is not built. Run npm start.');
    });
    return;
  }

  await app.register(files, {
    root: webDir,
    serve: false,
    cacheControl: false,
    setHeaders(response, file) {
      const caching = HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', caching);
    },
  });
  // A path with no extension is a screen of the app.
  app.get<{ Params: { '*': string } }>('/app/*', options, ({ params: { '*': path } }, reply) =>
    reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html'),
  );
};
