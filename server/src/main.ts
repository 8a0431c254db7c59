#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { StartupError } from './errors';
import { onLan, serve } from './operations/serve';
import { readSettings } from './settings';

const USAGE = `Usage: qr-luggage-tag [command]

  serve [--lan]   Serve everything (the default). --lan: on the local network.

Settings come from the environment: see docs/self-hosting.md.`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { lan: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  const [command = 'serve'] = positionals;
  if (values.help) return console.log(USAGE);
  const settings = readSettings(values.lan ? onLan(process.env) : process.env);
  if (command === 'serve') return serve(settings);
  throw new StartupError(USAGE);
}

main().catch((error: NodeJS.ErrnoException) => {
  // Errors with a code come from the system, the database or the arguments, and name their cause.
  const isExplained = error instanceof StartupError || error.code !== undefined;
  console.error(isExplained ? `Cannot start.\n${error.message || error.code}` : error);
  process.exit(1);
});
