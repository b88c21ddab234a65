import { runProgram } from './platform/runProgram';
import { runCommand } from './runCommand';

await runProgram(async () => console.log(await runCommand(process.argv.slice(2))));
