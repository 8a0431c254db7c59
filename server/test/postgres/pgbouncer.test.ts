import { spawn } from 'node:child_process';
import { chmodSync, existsSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../support/ports';
import { runSql, unprivileged } from '../support/postgres';
import { runBuiltServer, scratchFolder } from '../support/running';
import { engineSettings } from '../support/test-server';
import { eventually } from '../support/waiting';

const program = [...process.env.PATH.split(delimiter), '/usr/sbin']
  .map((folder) => join(folder, 'pgbouncer'))
  .find(existsSync);

test.runIf(program ?? process.env.CI)(
  'a chat works through PgBouncer in session mode',
  async () => {
    const database = await engineSettings();
    const url = new URL(database.DATABASE_URL);
    const port = await freePort();
    const folder = scratchFolder();
    chmodSync(folder, 0o755);
    const settings = [
      '[databases]',
      `* = host=127.0.0.1 port=${url.port} user=${url.username}`,
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${port}`,
      'unix_socket_dir =',
      'auth_type = any',
      'pool_mode = session',
    ];
    writeFileSync(join(folder, 'settings.ini'), settings.join('\n'));
    const pooler = spawn(program, ['settings.ini'], {
      ...unprivileged(),
      cwd: folder,
      stdio: 'ignore',
    });
    onTestFinished(() => void pooler.kill('SIGKILL'));
    url.port = String(port);
    await eventually(() => runSql(url.href, 'select 1').catch(() => null), 'PgBouncer');

    const server = await runBuiltServer({ ...database, DATABASE_URL: url.href });
    const { owner, chat } = await server.conversation();
    const page = await chat.connect();
    await owner.say(chat.id, 'Thank you');
    expect((await page.take('message:new')).message.body).toBe('Thank you');
  },
);
