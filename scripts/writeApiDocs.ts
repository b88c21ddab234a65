import { readFile, writeFile } from 'node:fs/promises';
import { API_PAGE, withRouteTable } from './docs/withRouteTable';

await writeFile(API_PAGE, await withRouteTable(await readFile(API_PAGE, 'utf8')));
