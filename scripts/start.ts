import { runProgram } from '../server/platform/runProgram';
import { readSettings } from '../server/platform/settings';
import { runServer } from '../server/runServer';
import { ensureWebBuild } from './web/ensureWebBuild';

await runProgram(async () => {
  const settings = readSettings(process.env);
  await runServer(settings, await ensureWebBuild());
});
