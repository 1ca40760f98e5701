// Running programs and listing files for the scripts. Plain Node: it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const WINDOWS = process.platform === 'win32';

/** Runs a program in the project's root with its output shown, and throws if it fails. */
export function run(program, args, { env, cwd = ROOT } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd,
    stdio: 'inherit',
    shell: WINDOWS,
    env: {
      ...process.env,
      PATH: `${path.join(ROOT, 'node_modules/.bin')}${path.delimiter}${process.env.PATH}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
  if (status !== 0) throw new Error(`Failed: ${program} ${args.join(' ')}`, { cause: error });
}

/** The full path of the first of these programs that is on PATH. */
export function findProgram(...names) {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap((name) => folders.map((folder) => path.join(folder, WINDOWS ? `${name}.exe` : name)))
    .find((file) => existsSync(file));
}

/** Every file at or under these paths, relative to the root, with forward slashes, in order. */
export function listFiles(...entries) {
  return entries.flatMap((entry) => {
    const stats = statSync(path.join(ROOT, entry), { throwIfNoEntry: false });
    if (!stats?.isDirectory()) return stats ? [entry] : [];
    const names = readdirSync(path.join(ROOT, entry)).sort();
    return listFiles(...names.map((name) => `${entry}/${name}`));
  });
}

/** Runs a script's body, and turns its failure into one line and a failing exit code. */
export async function runScript(body) {
  try {
    await body();
  } catch (error) {
    console.error(`\n${error.message}${error.cause ? ` (${error.cause.message})` : ''}`);
    process.exit(1);
  }
}
