// Runs the server: listens, starts the jobs, and on a signal finishes what it has begun.
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { OpenDatabase } from './adapters/database/types';
import { codeSenderFor } from './adapters/mail';
import { buildApp } from './app';
import { StartupError, type Config } from './config';
import { STAND_IN_CODE } from './features/auth/emailCodes';
import { Jobs } from './jobs';
import { MINUTE_MS } from './time';

const TIDY_MS = 5 * MINUTE_MS;
/** How long requests under way get at shutdown. Under Docker's 10 s, so the database closes too. */
const GRACE_MS = 8000;

/** Resolves when the server has stopped. */
export async function serve(config: Config, { db, tidy }: OpenDatabase): Promise<void> {
  // Kept for good: Ctrl+C under npm arrives twice, and the second must not cut the shutdown short.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const jobs = new Jobs();
  const app = await buildApp({ config, db, jobs, now: Date.now, sendCode: codeSenderFor(config) });
  if (tidy) jobs.every('vacuum', TIDY_MS, tidy);

  await app.listen({ host: config.host, port: config.port }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${config.port} is in use. Set PORT to another.`);
  });
  jobs.start(app.log);
  // Production has logged its address, and keeps its output all JSON.
  if (config.mode !== 'production') greet(config, (app.server.address() as AddressInfo).port);

  await signalled;
  app.log.info('stopping');
  const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  // A connection that was busy when closing began would otherwise stay open for reuse.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  await Promise.all([app.close(), jobs.stop()]);
  clearInterval(sweep);
  clearTimeout(cutOff);
}

function greet({ mode, dataDir, databaseUrl }: Config, port: number): void {
  const lanAddresses = () =>
    Object.values(networkInterfaces())
      .flatMap((addresses) => addresses ?? [])
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => `On this network: http://${address}:${port}`);
  const lines = [
    `The app is at http://localhost:${port}`,
    ...(mode === 'lan'
      ? [...lanAddresses(), 'Sign-in codes will be printed here.']
      : [`Sign in with any e-mail address and the code ${STAND_IN_CODE}.`]),
    `Data is kept in ${databaseUrl ? 'the database of DATABASE_URL' : dataDir}. Ctrl+C stops.`,
  ];
  console.log(`\n${lines.map((line) => `  ${line}\n`).join('')}`);
}
