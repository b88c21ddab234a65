import { runProgram } from '../server/platform/runProgram';
import { runServer } from '../server/runServer';
import { readSettings } from '../server/settings';
import { ensureWebBuild } from './web/ensureWebBuild';

await runProgram(async () => {
  const settings = readSettings(process.env);
  await runServer(settings, await ensureWebBuild());
});
