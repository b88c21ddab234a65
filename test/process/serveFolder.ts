import { runProgram } from '../../server/platform/runProgram';
import { runServer } from '../../server/runServer';
import { readSettings } from '../../server/settings';

// `npm start`, with the given folder in place of the browser build.
await runProgram(() => runServer(readSettings(process.env), process.argv[2]));
