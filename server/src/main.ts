#!/usr/bin/env node
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { StartupError } from './errors';
import { backUp, restore } from './operations/backup';
import { onLan, serve } from './operations/serve';
import { readSettings } from './settings';

const USAGE = `Usage: qr-luggage-tag [command]

  serve [--lan]    Serve everything (the default). --lan: on the local network.
  backup <file>    Copy the database to a new file. The server can keep running.
  restore <file>   Load a backup into a new DATA_DIR, or an empty PostgreSQL database.

Settings come from the environment: see docs/self-hosting.md.`;

const FILE_COMMANDS = {
  backup: { run: backUp, done: 'Backed up to', failed: 'Cannot back up.' },
  restore: { run: restore, done: 'Restored', failed: 'Cannot restore.' },
};

function exitWith(headline: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    // Errors with a code come from the system, the database or the arguments, and name their cause.
    const isExplained = error instanceof StartupError || error.code !== undefined;
    console.error(isExplained ? `${headline}\n${error.message || error.code}` : error);
    process.exit(1);
  };
}

async function runOnFile(command: keyof typeof FILE_COMMANDS, file: string): Promise<void> {
  const { run, done } = FILE_COMMANDS[command];
  await run(readSettings(process.env), file);
  console.log(`${done} ${file}`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { lan: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  const [command = 'serve', file] = positionals;
  if (values.help) return console.log(USAGE);
  if (command === 'serve' && positionals.length <= 1) {
    return serve(readSettings(values.lan ? onLan(process.env) : process.env));
  }
  if ((command === 'backup' || command === 'restore') && file && positionals.length === 2) {
    return runOnFile(command, resolve(file)).catch(exitWith(FILE_COMMANDS[command].failed));
  }
  console.error(USAGE);
  process.exitCode = 2;
}

main().catch(exitWith('Cannot start.'));
