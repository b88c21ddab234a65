import { buildApp } from '../../server/app';
import { openDatabase } from '../../server/platform/database/openDatabase';
import { readSettings } from '../../server/settings';

// The API in a process of its own, with a clock that stands at the given time. Background jobs run
// only when `POST /jobs` asks for them.
const settings = readSettings(process.env);
const database = await openDatabase(settings);
const clock = () => Number(process.argv[2]);
const app = buildApp({ ...database, clock, settings, manualJobs: true });
app.post('/jobs', () => app.runJobs().then(() => ({})));
console.log(`running at ${await app.listen({ host: '127.0.0.1', port: 0 })}`);
