// `npm test`: sets the machine up and runs every check. `npm test -- lint server` runs only those.
import { installPackages } from './lib/builds.mjs';
import { listFiles, run, runScript } from './lib/system.mjs';
import { installTestTools } from './lib/testTools.mjs';

/** Tests that need real Node: the server's, the scripts', and `*.node.ts` beside the app's code. */
const nodeTests = () => [
  ...listFiles('server', 'scripts').filter((file) => file.endsWith('.test.ts')),
  ...listFiles('src').filter((file) => /__tests__\/.*\.node\.ts$/.test(file)),
];

const CHECKS = {
  format: () => run('prettier', ['--check', '--log-level', 'warn', '.']),
  lint: () => run('eslint', ['--max-warnings', '0', '.']),
  types: () => run('tsc', []),
  unit: () => run('jest', []),
  server: () => run('node', ['--import', 'tsx', '--test', '--test-reporter=spec', ...nodeTests()]),
  browser: () => {
    installTestTools();
    run('playwright', ['test']);
  },
};

await runScript(() => {
  const asked = process.argv.slice(2);
  const all = Object.keys(CHECKS);
  const unknown = asked.find((name) => !all.includes(name));
  if (unknown) throw new Error(`No check is named ${unknown}. They are: ${all.join(', ')}.`);

  installPackages();
  const failed = [];
  for (const name of asked.length > 0 ? asked : all) {
    console.log(`\n== ${name}`);
    try {
      CHECKS[name]();
    } catch (error) {
      console.error(error.message.slice(0, 200));
      failed.push(name);
    }
  }
  if (failed.length > 0) throw new Error(`Checks that failed: ${failed.join(', ')}.`);
  console.log('\nAll checks passed.');
});
