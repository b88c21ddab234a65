import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Each file replaces one native module, and may export a `reset` that runs before every test.
const folder = join(__dirname, 'standIns');
const standIns = readdirSync(folder).map((file) => require(join(folder, file)));

export async function resetStandIns() {
  for (const standIn of standIns) await standIn.reset?.();
}
