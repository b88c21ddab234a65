import { runProgram } from '../server/platform/runProgram';
import { ensureWebBuild } from './web/ensureWebBuild';

await runProgram(async () => {
  console.log(`The browser app is up to date in ${await ensureWebBuild()}`);
});
