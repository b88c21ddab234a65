import { runProgram } from '../../server/platform/runProgram';
import { readSettings } from '../../server/platform/settings';
import { runServer } from '../../server/runServer';

// `npm start`, with the given folder in place of the browser build.
await runProgram(() => runServer(readSettings(process.env), process.argv[2]));
