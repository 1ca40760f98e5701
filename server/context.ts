// What every feature is given: the typed Fastify instance and the outside world.
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Db } from './adapters/database/types';
import type { SendCode } from './adapters/mail';
import type { Config } from './config';
import type { Jobs } from './jobs';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Context {
  config: Config;
  db: Db;
  /** Milliseconds since 1970. Features read no other clock, so that tests can move this one. */
  now: () => number;
  sendCode: SendCode;
  jobs: Jobs;
}

export type Feature = (app: Api, context: Context) => void | Promise<void>;
