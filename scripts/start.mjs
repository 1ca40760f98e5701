// `npm start`: redoes the stale steps, then becomes the server, which reads this command's flags.
import { pathToFileURL } from 'node:url';

import { buildPackage, installPackages, SERVER_BUNDLE } from './lib/builds.mjs';
import { runScript } from './lib/system.mjs';

await runScript(async () => {
  installPackages();
  await buildPackage();
});
await import(pathToFileURL(SERVER_BUNDLE).href);
