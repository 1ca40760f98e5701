// Starts the built server on a free port with a data folder of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const SUPPLIER_TOKEN = 'supplier-token-for-the-browser-tests';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

interface Options {
  /** The server's entry file; by default this checkout's build. */
  entry?: string;
  args?: string[];
  env?: Record<string, string>;
}

export async function startServer({
  entry = 'dist/server/main.mjs',
  args = [],
  env,
}: Options = {}): Promise<RunningServer> {
  const folder = mkdtempSync(path.join(tmpdir(), 'furniture-e2e-'));
  // Only these settings, so that a developer's own DATABASE_URL or PUBLIC_URL is never used.
  const settings = {
    PATH: process.env.PATH,
    PORT: '0',
    DATA_DIR: path.join(folder, 'data'),
    ...env,
  };
  const child = spawn(process.execPath, [path.resolve(entry), ...args], {
    cwd: folder,
    env: settings as unknown as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(() => rmSync(folder, { recursive: true, force: true }));

  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    child.stdout.on('data', function watch(chunk) {
      output += chunk;
      const address = /http:\/\/localhost:\d+/.exec(output)?.[0];
      if (!address) return;
      child.stdout.off('data', watch);
      resolve(address);
    });
    void exited.then(() => reject(new Error(`The server stopped while starting.\n${output}`)));
  });

  return {
    url,
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
  };
}
