// Signing in with an e-mail code, and signing out.
import { emailCodeRequestSchema, signInReplySchema, verifyRequestSchema } from '@core/records/auth';
import { z } from 'zod';
import type { Feature } from '../../context';
import { bearerOf, PUBLIC } from '../../http/access';
import { HOUR_MS } from '../../time';
import { dropLapsedCodes, issueCode, redeemCode, STAND_IN_CODE, wrongCode } from './emailCodes';
import { dropIdleSessions, revokeSession, signIn } from './sessions';

export const okSchema = z.object({ ok: z.literal(true) });
export const OK = { ok: true } as const;

/** Per IP address and hour: roomy enough for a whole factory behind one address. */
export const publicUpTo = (max: number) => ({ ...PUBLIC, rateLimit: { max, timeWindow: HOUR_MS } });

export const authRoutes: Feature = (app, context) => {
  const standIn = context.config.mode === 'local';

  app.post(
    '/auth/email-code',
    {
      config: publicUpTo(60),
      schema: {
        summary: 'Send a sign-in code',
        body: emailCodeRequestSchema,
        response: { 200: okSchema },
      },
    },
    async ({ body, log }) => {
      if (!standIn) await issueCode(context, body.email, log);
      return OK;
    },
  );

  app.post(
    '/auth/verify',
    {
      config: publicUpTo(300),
      schema: {
        summary: 'Exchange a code for a session token',
        body: verifyRequestSchema,
        response: { 200: signInReplySchema },
      },
    },
    async ({ body: { email, code } }) => {
      if (!standIn) await redeemCode(context, email, code);
      else if (code !== STAND_IN_CODE) {
        throw wrongCode(`That code is wrong. On this computer it is ${STAND_IN_CODE}.`);
      }
      return signIn(context, email, { standIn });
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke this token', response: { 200: okSchema } } },
    async (request) => {
      await revokeSession(context, bearerOf(request));
      return OK;
    },
  );

  context.jobs.every('drop lapsed codes', HOUR_MS, () => dropLapsedCodes(context));
  context.jobs.every('drop idle sessions', HOUR_MS, () => dropIdleSessions(context));
};
