// Signing in: what the app sends and what it gets back.
import { z } from 'zod';
import * as f from './fields';
import { profileSchema } from './profile';

export const emailCodeRequestSchema = z.object({ email: f.emailField.toLowerCase() });

const CODE_RULE = 'Enter the 6 digits from the e-mail.';

export const verifyRequestSchema = emailCodeRequestSchema.extend({
  code: z
    .string(CODE_RULE)
    .trim()
    .regex(/^\d{6}$/, CODE_RULE),
});

export const signInReplySchema = z.object({
  token: z.string(),
  accountId: f.idField,
  email: z.string(),
  /** Null until the account has been set up. */
  profile: profileSchema.nullable(),
});
export type SignInReply = z.infer<typeof signInReplySchema>;

/** What a server says about itself before anyone signs in. */
export const serverInfoSchema = z.object({
  mode: z.enum(['local', 'lan', 'production']),
  /** The stand-in code, where it is accepted. */
  signInCode: z.string().nullable(),
  testCards: z.boolean(),
  paymentsAvailable: z.boolean(),
  deliveryMinor: z.int(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
