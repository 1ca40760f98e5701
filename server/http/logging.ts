// JSON logs, one line a request. Headers, bodies, query strings and SQL parameters never go in.
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyServerOptions } from 'fastify';
import type { Config } from '../config';
import type { Feature } from '../context';

export interface LogSink {
  write(line: string): void;
}

export function loggerOptions({ logLevel }: Config, stream?: LogSink) {
  return { level: logLevel, stream, serializers: { err } } satisfies FastifyServerOptions['logger'];
}

/** Drizzle puts a failed query's parameters into its message and stack, so only the cause is kept. */
function err(thrown: Error) {
  const error = thrown instanceof DrizzleQueryError ? (thrown.cause ?? new Error()) : thrown;
  const { name, message, stack = '', code } = error as NodeJS.ErrnoException;
  return { type: name, code, message, stack };
}

export const logRequests: Feature = (app) => {
  app.addHook('onResponse', (request, reply, done) => {
    const line = {
      method: request.method,
      route: request.routeOptions.url ?? null,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      accountId: request.accountId || undefined,
    };
    request.log[line.route === '/health' ? 'debug' : 'info'](line, 'request');
    done();
  });
};
