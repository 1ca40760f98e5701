// The real command in a process of its own, for what inject cannot show: kills, locks and sockets.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createPostgresDatabase, POSTGRES_URL } from './database';

const MAIN = fileURLToPath(new URL('../../main.ts', import.meta.url));

export async function scratchFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'furniture-test-'));
  t.after(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** The settings for an empty store on the engine under test. */
export async function freshStore(t) {
  if (!POSTGRES_URL) return { DATA_DIR: await scratchFolder(t) };
  const { url, drop } = await createPostgresDatabase();
  t.after(drop);
  return { DATABASE_URL: url };
}

export function launch(t, env, args = []) {
  const local = env.DATABASE_URL && !env.PUBLIC_URL ? ['--local'] : [];
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...local, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal) => {
    child.kill(signal);
    return exited;
  };
  t.after(() => stop('SIGKILL'));
  return { child, exited, stop, output: () => output };
}

export async function startProcess(t, env) {
  const server = launch(t, env);
  const port = await new Promise((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const [, found] = /http:\/\/(?:localhost|127\.0\.0\.1):(\d+)/.exec(server.output()) ?? [];
      if (found) resolve(found);
    });
    server.exited.then(({ output }) => reject(new Error(`The server did not start:\n${output}`)));
  });
  const url = `http://127.0.0.1:${port}`;

  function callerWith(token?) {
    const call = async (method, path, payload?) => {
      const isJson = payload && !(payload instanceof FormData);
      const reply = await fetch(url + path, {
        method,
        body: isJson ? JSON.stringify(payload) : payload,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
      });
      const bytes = Buffer.from(await reply.arrayBuffer());
      const body = /json/.test(reply.headers.get('content-type')) ? JSON.parse(bytes) : bytes;
      return { status: reply.status, body };
    };
    return {
      get: (path) => call('GET', path),
      post: (path, payload?) => call('POST', path, payload),
      put: (path, payload) => call('PUT', path, payload),
    };
  }

  async function signIn(email = 'maker@example.com') {
    const { body } = await callerWith().post('/auth/verify', { email, code: '000000' });
    return { ...body, ...callerWith(body.token) };
  }
  return { ...server, url, callerWith, signIn };
}
