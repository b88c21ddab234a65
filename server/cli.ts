import { existsSync } from 'node:fs';
import { parseCommand } from './commands';
import { sendCommand } from './platform/controlSocket';
import { openDatabase } from './platform/database/openDatabase';
import { clusterPath } from './platform/database/openEmbedded';
import { localOrigin } from './platform/listen';
import { OperatorError } from './platform/OperatorError';
import { runProgram } from './platform/runProgram';
import { readSettings } from './platform/settings';

await runProgram(async () => {
  const words = process.argv.slice(2);
  const command = parseCommand(words);
  const settings = readSettings(process.env);
  const { databaseUrl, dataDir } = settings;

  async function runHere(): Promise<string> {
    if (!databaseUrl && !existsSync(clusterPath(dataDir))) {
      throw new OperatorError(`There is no school's data in ${dataDir}. Check DATA_DIR.`);
    }
    const { db, close } = await openDatabase(settings);
    const url = settings.publicUrl ?? localOrigin(settings);
    return command({ db, clock: Date.now, url }).finally(close);
  }

  const reply = databaseUrl ? undefined : await sendCommand(dataDir, words);
  console.log(reply ?? (await runHere()));
});
