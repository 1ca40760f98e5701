// Where requests may come from. The stand-in modes trust whoever reaches them, so they turn away
// web pages from elsewhere, host names that were pointed at this machine, and proxies or tunnels.
import { isIP } from 'node:net';
import cors from '@fastify/cors';
import type { FastifyRequest } from 'fastify';
import type { Feature } from '../context';
import { Refusal } from './errors';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const PROXY_HEADERS = ['forwarded', 'via', 'x-forwarded-for', 'x-forwarded-host', 'x-real-ip'];

const hostnameOf = (url: string) => (URL.canParse(url) ? new URL(url).hostname : '');

function isNear({ headers }: FastifyRequest, lan: boolean): boolean {
  if (PROXY_HEADERS.some((name) => name in headers)) return false;
  const host = hostnameOf(`http://${headers.host}`);
  const onLan = lan && (isIP(host) !== 0 || host.endsWith('.local'));
  if (!onLan && !LOOPBACK.includes(host)) return false;
  return headers.origin === undefined || [host, ...LOOPBACK].includes(hostnameOf(headers.origin));
}

export const checkOrigins: Feature = async (app, { config: { mode } }) => {
  // In production the browser app shares the API's origin, and phones send none.
  if (mode === 'production') return;

  app.addHook('onRequest', async (request) => {
    if (isNear(request, mode === 'lan')) return;
    const reach = mode === 'lan' ? 'its own network' : 'this computer';
    const message = `This server answers only ${reach}. To publish it, set PUBLIC_URL.`;
    throw new Refusal(403, 'foreign_origin', message);
  });
  // Whatever passed is near, such as Expo's development server on another port.
  await app.register(cors, {
    origin: true,
    methods: ['GET', 'PUT', 'POST', 'DELETE'],
    exposedHeaders: ['x-server-time', 'retry-after', 'etag'],
    maxAge: 600,
  });
};
