// The server's command line.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { openDatabase } from './adapters/database/open';
import { readConfig, StartupError } from './config';
import { serve } from './serve';

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const WEB_DIR = beside(import.meta.url.endsWith('.ts') ? '../dist/web' : '../web');

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, local: { type: 'boolean' } },
  });
  const config = readConfig({ WEB_DIR, ...process.env }, values);
  const database = await openDatabase(config, beside('migrations'));
  try {
    await serve(config, database);
  } finally {
    await database.close();
  }
}

main().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  },
);
