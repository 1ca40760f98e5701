// Adding a passkey to an account, and signing in with one.
import { signInReplySchema } from '@core/records/auth';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Feature } from '../../context';
import { HOUR_MS } from '../../time';
import { OK, okSchema, publicUpTo } from '../auth/routes';
import { emailOfAccount, signIn } from '../auth/sessions';
import {
  dropLapsedChallenges,
  provePasskey,
  registerPasskey,
  registrationOptions,
  signInOptions,
} from './ceremonies';
import { associationRoutes, relyingPartyFor } from './relyingParty';

const encoded = z.string().regex(/^[\w-]{1,20000}={0,2}$/, 'Use base64url.');

/** The part of WebAuthn's JSON that is verified. Phones differ in what else they send. */
const credentialSchema = <T extends z.ZodRawShape>(response: T) =>
  z.object({
    id: encoded,
    rawId: encoded,
    type: z.literal('public-key').default('public-key'),
    response: z.object({ clientDataJSON: encoded, ...response }),
  });
const optionsSchema: z.ZodType = z.looseObject({ challenge: z.string() });

export const passkeyRoutes: Feature = (app, context) => {
  const partyOf = (request: FastifyRequest) => relyingPartyFor(context.config, request);

  app.post(
    '/auth/passkey/register-options',
    { schema: { summary: 'Options for creating a passkey', response: { 200: optionsSchema } } },
    (request) => registrationOptions(context, partyOf(request), request.accountId),
  );

  app.post(
    '/auth/passkey/register',
    {
      schema: {
        summary: 'Add the passkey that was created',
        body: credentialSchema({ attestationObject: encoded }),
        response: { 200: okSchema },
      },
    },
    async (request) => {
      const credential = { ...request.body, clientExtensionResults: {} };
      await registerPasskey(context, partyOf(request), request.accountId, credential);
      return OK;
    },
  );

  app.post(
    '/auth/passkey/options',
    {
      config: publicUpTo(300),
      schema: { summary: 'Options for signing in', response: { 200: optionsSchema } },
    },
    (request) => signInOptions(context, partyOf(request)),
  );

  app.post(
    '/auth/passkey/verify',
    {
      config: publicUpTo(300),
      schema: {
        summary: "Exchange a passkey's answer for a session token",
        body: credentialSchema({ authenticatorData: encoded, signature: encoded }),
        response: { 200: signInReplySchema },
      },
    },
    async (request) => {
      const credential = { ...request.body, clientExtensionResults: {} };
      const accountId = await provePasskey(context, partyOf(request), credential);
      return signIn(context, await emailOfAccount(context, accountId));
    },
  );

  associationRoutes(app, context.config);
  context.jobs.every('drop lapsed challenges', HOUR_MS, () => dropLapsedChallenges(context));
};
