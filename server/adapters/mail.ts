// Delivers sign-in codes: by SMTP in production, otherwise to the terminal.
import { createTransport } from 'nodemailer';
import type { Config } from '../config';

export type SendCode = (email: string, code: string, validMinutes: number) => Promise<void>;

/** Shorter than the app's own 15 s, so that it hears why the mail failed. */
const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

export function codeSenderFor({ mode, smtpUrl, mailFrom, publicUrl }: Config): SendCode {
  if (mode !== 'production' || !smtpUrl) {
    return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);
  }
  const url = new URL(smtpUrl);
  const defaults = {
    requireTLS: !LOOPBACK.test(url.hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);

  return async (email, code, validMinutes) => {
    await transport.sendMail({
      from: mailFrom,
      to: { name: '', address: email },
      subject: 'Your sign-in code',
      text: [
        `Your code for ${publicUrl?.hostname} is ${code}`,
        `It works once, within ${validMinutes} minutes.`,
        'If you did not ask for it, you can ignore this message.',
      ].join('\n\n'),
    });
  };
}
