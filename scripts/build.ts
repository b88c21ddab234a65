import { runProgram } from '../server/platform/runProgram';
import { bundleServer } from './package/bundleServer';
import { ensureWebBuild } from './web/ensureWebBuild';

// An install from a git URL runs only the `prepare` script, and so does every install in a clone,
// which needs no build. `prepare` tells them apart by the folder in which npm was started.
await runProgram(async () => {
  await bundleServer();
  await ensureWebBuild();
});
