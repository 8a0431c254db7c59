import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './ports';
import { eventually } from './waiting';

export const BUILT_SERVER = [
  process.execPath,
  join(import.meta.dirname, '../../../dist/server/main.js'),
];

/** The built server as its own process. `settings` may depend on the port it gets. */
export async function startServerProcess(
  settings: Record<string, string> | ((port: number) => Record<string, string>) = {},
  command = BUILT_SERVER,
) {
  const port = await freePort();
  const scratch = mkdtempSync(join(tmpdir(), 'qr-tag-'));
  const env = {
    PATH: process.env.PATH,
    PORT: String(port),
    DATA_DIR: scratch,
    TRUST_PROXY: '127.0.0.1',
    ...(typeof settings === 'function' ? settings(port) : settings),
  };
  let child: ChildProcessWithoutNullStreams;
  let exited: Promise<(number | null)[]>;
  let output = '';

  async function start() {
    const earlier = output.length;
    child = spawn(command[0]!, command.slice(1), { env });
    exited = once(child, 'close');
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));
    const isReady = () => output.includes('is ready', earlier);
    let ended = false;
    void exited.then(() => (ended = true));
    await eventually(() => isReady() || ended, 'the server to start');
    if (!isReady()) throw new Error(output.slice(earlier));
  }

  /** Resolves with the exit code, which is null after SIGKILL. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0] ?? null;
  }

  await start();
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    env,
    pid: (): number => child.pid!,
    output: () => output,
    start,
    stop,
    async restart(signal?: NodeJS.Signals) {
      await stop(signal);
      await start();
    },
    async dispose() {
      await stop('SIGKILL');
      rmSync(scratch, { recursive: true, force: true });
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
