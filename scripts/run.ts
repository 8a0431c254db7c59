import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Expo's tools otherwise report usage and check versions with Expo's servers. */
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface RunOptions {
  /** Absolute, or from the root. */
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
    throw new Error(`${Buffer.concat(output)}Failed (${signal ?? code}): node ${args.join(' ')}`);
  }
}

/** Runs a package's command by its file in node_modules, which needs no shell on any system. */
export function runTool(file: string, args: string[], options?: RunOptions): Promise<void> {
  return runNode([path.join(ROOT, 'node_modules', file), ...args], options);
}

export function runExpo(args: string[], options: RunOptions = {}): Promise<void> {
  const env = { ...EXPO_ENV, ...options.env };
  return runTool('expo/bin/cli', args, { ...options, cwd: 'mobile', env });
}

/** Runs the npm that started this script. */
export function runNpm(args: string[], options?: RunOptions): Promise<void> {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Start this through npm, as in "npm run build".');
  return runNode([npm, ...args], options);
}

export function secondsSince(start: number): string {
  return `${((performance.now() - start) / 1000).toFixed(1)} s`;
}

/** Ends a command with the cause alone; a stack of these scripts would only hide it. */
export function exitWith(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
