// The server's command line: serve, or back up and restore.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { openDatabase } from './adapters/database/open';
import { backUp, restore } from './backup/archive';
import { readConfig, StartupError } from './config';
import { serve } from './serve';

const USAGE = `Usage: npm start -- [--lan] [--local] [backup FILE | restore FILE]

  --lan         let phones on this network in; sign-in codes are printed here
  --local       use DATABASE_URL with the stand-ins, without PUBLIC_URL
  backup FILE   write everything in the database to FILE
  restore FILE  fill an empty database from FILE

Settings come from the environment: PORT, DATA_DIR and the others in docs/hosting.md.`;

const TASKS = {
  backup: { run: backUp, done: 'Backed up to' },
  restore: { run: restore, done: 'Restored from' },
};

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const WEB_DIR = beside(import.meta.url.endsWith('.ts') ? '../dist/web' : '../web');

function readArguments() {
  const flag = { type: 'boolean' } as const;
  try {
    const options = { lan: flag, local: flag, help: { ...flag, short: 'h' } };
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    if (positionals.length === 0) return { flags: values, task: null };
    const [verb, file, ...rest] = positionals;
    if ((verb === 'backup' || verb === 'restore') && file && rest.length === 0) {
      return { flags: values, task: { ...TASKS[verb], file } };
    }
  } catch {
    // An unknown option gets the usage too.
  }
  throw new StartupError(USAGE);
}

async function main(): Promise<void> {
  const { flags, task } = readArguments();
  if (flags.help) return console.log(USAGE);
  const config = readConfig({ WEB_DIR, ...process.env }, flags);
  const database = await openDatabase(config, beside('migrations'));
  try {
    if (!task) return await serve(config, database);
    await task.run(database.db, task.file);
    console.log(`${task.done} ${task.file}`);
  } finally {
    await database.close();
  }
}

main().then(
  () => process.exit(0),
  (error: NodeJS.ErrnoException) => {
    // A failed system call's message already names the file or address at fault.
    console.error(error instanceof StartupError || error.syscall ? error.message : error);
    process.exit(1);
  },
);
