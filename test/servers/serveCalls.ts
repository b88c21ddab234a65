import { resolve } from 'node:path';
import { buildApp } from '../../server/app';
import { openDatabase } from '../../server/platform/database/openDatabase';
import { readSettings } from '../../server/settings';
import { serveWebApp } from '../../server/webApp';

// The API and the browser build in a process of their own, with a clock that stands at the given time.
const settings = readSettings(process.env);
const { db, pubSub } = await openDatabase(settings);
const clock = () => Number(process.argv[2]);
const app = buildApp({ db, pubSub, clock, settings, manualJobs: true });
await serveWebApp(app, resolve('dist/web'), settings);
await app.listen({ host: '127.0.0.1', port: settings.port });
