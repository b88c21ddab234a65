#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runProgram } from './platform/runProgram';
import { readSettings } from './platform/settings';
import { runServer } from './runServer';

// The installed `online-kids-therapy` command.
const webRoot = fileURLToPath(new URL('../dist/web', import.meta.url));
const [word = 'start', ...rest] = process.argv.slice(2);

if (word === 'start' && rest.length === 0) {
  await runProgram(() => runServer(readSettings(process.env), webRoot));
} else {
  await import('./cli');
}
