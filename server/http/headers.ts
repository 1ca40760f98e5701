// The headers on every reply: security policy, caching and the server's time.
import helmet from '@fastify/helmet';
import type { Feature } from '../context';
import { isoOf } from '../time';

export const setHeaders: Feature = async (app, { config, now }) => {
  const https = config.mode === 'production';
  await app.register(helmet, {
    strictTransportSecurity: https,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native Web writes its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Picked photos, embedded fonts and finished PDFs pass through data: and blob: URLs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header('x-server-time', isoOf(now()));
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done(null, payload);
  });
};
