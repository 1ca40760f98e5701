// Refusals, and the one handler that turns any error into `{code, message}`.
import type { RefusalBody } from '@core/records/sync';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

/** Throw one to answer with a 4xx, or a 503. `details` go into the body beside the message. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { field?: string; [name: string]: unknown } = {},
  ) {
    super(message);
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** Also the answer for what belongs to another account. */
export const notFound = (what: string, field?: string) =>
  new Refusal(404, 'not_found', `That ${what} was not found.`, { field });

export const invalid = (message: string, field?: string) =>
  new Refusal(400, 'invalid', message, { field });

export const tooLarge = (what: string, bytes: number) =>
  new Refusal(413, 'too_large', `${what} can be at most ${bytes / 2 ** 20} MB.`);

export function refusalOfIssues({ issues: [issue] }: z.ZodError): Refusal {
  return invalid(issue?.message ?? 'The request is not valid.', issue?.path.join('.') || undefined);
}

/** Only the first fault is reported, and listing all of a hostile body's would take gigabytes. */
const FIRST_FAULT: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

export function parseOrRefuse<T extends z.ZodType>(schema: T, input: unknown): z.output<T> {
  const result = schema.safeParse(input, FIRST_FAULT);
  if (!result.success) throw refusalOfIssues(result.error);
  return result.data;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalOf(error, request);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const { status, body } =
    refusal ?? new Refusal(500, 'internal', 'Something went wrong on the server. Try again.');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  return reply.code(status).type('application/json').send(body);
}

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return tooLarge('The request', request.routeOptions.bodyLimit);
  if (statusCode === 415) return new Refusal(415, 'unsupported_type', message);
  if (statusCode === 403 || statusCode === 404) return notFound('address');
  return statusCode < 500 ? new Refusal(statusCode, 'invalid', message) : null;
}
