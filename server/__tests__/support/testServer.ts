// The real app on a fresh database, with a clock that the test can move.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildApp } from '../../app';
import { readConfig } from '../../config';
import { Jobs } from '../../jobs';
import { openTestDatabase } from './database';

export const PRODUCTION = { PUBLIC_URL: 'https://app.example.com', SMTP_URL: 'smtp://127.0.0.1:1' };

/**
 * `env` and `flags` are the server's settings. Codes are collected in `mailbox` unless `sendCode`
 * is given. `database` runs this server on another one's, which saves seconds.
 */
export async function startTestServer({ env = {}, flags = {}, sendCode, database, now } = {}) {
  const opened = database ?? (await openTestDatabase());
  const mailbox = new Map<string, string>();
  const logLines: string[] = [];
  let aheadMs = 0;
  const context = {
    config: readConfig({ LOG_LEVEL: 'error', ...env }, flags),
    db: opened.db,
    jobs: new Jobs(),
    now: now ?? (() => Date.now() + aheadMs),
    sendCode: sendCode ?? (async (email, code) => void mailbox.set(email, code)),
  };
  const write = (line) => (env.LOG_LEVEL ? logLines.push(line) : process.stderr.write(line));
  const app = await buildApp(context, { write });
  await app.ready();

  /** Each call resolves to `{status, body, headers}`; a body is JSON where it can be, else bytes. */
  function callerWith(token?: string) {
    const call = async (method, url, payload?, headers = {}) => {
      const reply = await app.inject({
        method,
        url,
        payload,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson = /json/.test(reply.headers['content-type']) && method !== 'HEAD';
      const body = isJson && !reply.headers['content-encoding'] ? reply.json() : reply.rawPayload;
      return { status: reply.statusCode, body, headers: reply.headers };
    };
    return {
      call,
      get: (url, headers?) => call('GET', url, undefined, headers),
      post: (url, payload?, headers?) => call('POST', url, payload, headers),
      put: (url, payload, headers?) => call('PUT', url, payload, headers),
      delete: (url) => call('DELETE', url),
    };
  }
  const anonymous = callerWith();

  async function signIn(email = `${randomUUID()}@example.com`) {
    await anonymous.post('/auth/email-code', { email });
    const code = mailbox.get(email) ?? '000000';
    const { status, body } = await anonymous.post('/auth/verify', { email, code });
    assert.equal(status, 200, body.message);
    return { ...body, ...callerWith(body.token) };
  }

  return {
    app,
    context,
    db: opened.db,
    database: opened,
    mailbox,
    logLines,
    anonymous,
    callerWith,
    signIn,
    passTime: (ms: number) => void (aheadMs += ms),
    runJobs: () => context.jobs.runAll(),
    async close() {
      await app.close();
      if (!database) await opened.close();
    },
  };
}
