import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Expo's tools otherwise report usage and check versions with Expo's servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Shows the output as it comes. Otherwise it is shown only in the error of a failed run. */
  live?: boolean;
}

/** Runs Node with these arguments, and rejects unless it ends well. */
export async function runNode(args: string[], options: RunOptions = {}): Promise<void> {
  const child = spawn(process.execPath, args, {
    cwd: path.resolve(ROOT, options.cwd ?? '.'),
    env: { ...process.env, ...options.env },
    stdio: options.live ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  const output: Buffer[] = [];
  child.stdout?.on('data', (chunk: Buffer) => output.push(chunk));
  child.stderr?.on('data', (chunk: Buffer) => output.push(chunk));
  const [code, signal] = await once(child, 'close');
  if (code !== 0) {
    throw new Error(`${Buffer.concat(output)}${args.join(' ')} ended with ${signal ?? code}`);
  }
}

export function runExpo(args: string[], options: RunOptions = {}): Promise<void> {
  return runNode([path.join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    ...options,
    cwd: 'mobile',
    env: { ...EXPO_ENV, ...options.env },
  });
}

export function secondsSince(start: number): string {
  return `${((performance.now() - start) / 1000).toFixed(1)} s`;
}
