import fs from 'node:fs';
import { openEmbedded } from '../../server/platform/database/openEmbedded';

// Saves one row, and then tries another as if the disk were full.
const { client } = await openEmbedded(process.argv[2]);
await client.exec("create table things as select 'before' as name");
fs.writeSync = () => {
  throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
};
await client.exec("insert into things values ('after')");
console.log('acknowledged');
