// `npm run build` makes dist/, as does npm before it packs the project; `--phones` makes their bundles.
import { buildPackage, buildPhones, installPackages, packagesAreInstalled } from './lib/builds.mjs';
import { runScript } from './lib/system.mjs';

await runScript(async () => {
  // npm also runs `prepare` after `npm ci --omit=dev`, which leaves nothing to build with.
  if (process.env.npm_lifecycle_event !== 'prepare') installPackages();
  else if (!packagesAreInstalled())
    return console.log('Not building: the build tools are not installed.');

  await (process.argv.includes('--phones') ? buildPhones() : buildPackage());
});
