import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@qr-tag/core/limits';
import { expect, test, vi } from 'vitest';
import { finderClient } from '../support/clients';
import { inParallel } from '../support/counting';
import { freePort } from '../support/ports';
import { runBuiltServer, runCommand, scratchFolder } from '../support/running';

test('a second server on one folder is refused, but not a backup or a start after a kill', async () => {
  const server = await runBuiltServer();
  expect(await runCommand([], { ...server.env, PORT: String(await freePort()) })).toEqual({
    code: 1,
    output: expect.stringContaining(`Another server is using ${server.env.DATA_DIR}.`),
  });
  expect((await runCommand(['backup', join(scratchFolder(), 'copy')], server.env)).code).toBe(0);
  await server.restart('SIGKILL');
  expect((await server.health()).status).toBe(200);
});

test(
  'a deleted account is in no file within a minute, while others write',
  async () => {
    const server = await runBuiltServer();
    const other = await server.conversation();
    const { owner, chat } = await server.conversation({ contact: { address: 'Rua Secreta 77' } });
    await chat.say('The locker code is 4711');
    const scan = () => finderClient(server.url, other.tag.shortCode).scan();
    await inParallel(200, scan);
    const secrets = [owner.email, 'Rua Secreta 77', 'The locker code is 4711'];
    const { DATA_DIR } = server.env;
    const readable = () =>
      secrets.filter((text) =>
        readdirSync(DATA_DIR).some((name) => readFileSync(join(DATA_DIR, name)).includes(text)),
      );
    expect(readable()).toEqual(secrets);

    expect((await owner.delete('/me')).status).toBe(204);
    await vi.waitFor(
      async () => {
        await scan();
        expect(readable()).toEqual([]);
      },
      { timeout: MINUTE, interval: 250 },
    );
  },
  2 * MINUTE,
);
