#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runProgram } from './platform/runProgram';
import { runCommand } from './runCommand';
import { runServer } from './runServer';
import { readSettings } from './settings';

// The installed `online-kids-therapy` command.
const webRoot = fileURLToPath(new URL('../dist/web', import.meta.url));
const words = process.argv.slice(2);
const isStart = ['', 'start'].includes(words.join(' '));

await runProgram(async () => {
  if (isStart) await runServer(readSettings(process.env), webRoot);
  else console.log(await runCommand(words));
});
