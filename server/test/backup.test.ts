import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteFile } from '../src/db/sqlite/open';
import { finderChatClient, finderClient, signIn } from './support/clients';
import { bodiesOf, runBuiltServer, runCommand, scratchFolder } from './support/running';
import { engineSettings, onPostgres } from './support/test-server';

const emptyPlace = async () => ({
  DATA_DIR: join(scratchFolder(), 'data'),
  ...(await engineSettings()),
});

test('a backup taken during writes restores tags, scans and chats on another server', async () => {
  const server = await runBuiltServer();
  if (!onPostgres) {
    // An open read keeps all later writes in SQLite's log, where a plain copy would miss them.
    const reader = new Sqlite(sqliteFile(server.env.DATA_DIR));
    onTestFinished(() => void reader.close());
    reader.exec('begin; select * from tags');
  }
  const { owner, tag, chat } = await server.conversation({
    mode: 'lost',
    visibility: { lost: ['phone'] },
    contact: { phone: '+351912345678' },
  });
  const folder = scratchFolder();
  const file = join(folder, 'tags.backup');

  let result;
  void runCommand(['backup', file], server.env).then((finished) => (result = finished));
  // Each edit writes two tables, so a copy that is no snapshot would show two numbers.
  const edit = (text) => owner.editTag(tag.id, { reward: text, contact: { address: text } });
  for (let count = 0; !result; count++) await edit(`Edit ${count}`);
  expect(result).toEqual({ code: 0, output: `Backed up to ${file}\n` });
  expect(readdirSync(folder)).toEqual(['tags.backup']);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await server.stop();

  const place = await emptyPlace();
  expect(await runCommand(['restore', file], place)).toMatchObject({ code: 0 });
  const { url, mailbox } = await runBuiltServer(place);
  const again = await signIn(url, mailbox, owner.email);
  const [restored] = (await again.get('/tags')).body.tags;
  expect(restored).toMatchObject({ id: tag.id, shortCode: tag.shortCode, mode: 'lost' });
  expect(restored.reward).toBe((await again.get('/me/contact')).body.address ?? '');
  expect(await again.scans(tag.id)).toMatchObject([{ sessionId: chat.id }]);
  const page = await finderClient(url, tag.shortCode).scan();
  expect(page.body.contact).toEqual({ phone: '+351912345678' });
  await again.say(chat.id, 'Thank you');
  expect(bodiesOf(await finderChatClient(url, chat).messages())).toEqual([
    'Found it at gate 12',
    'Thank you',
  ]);
});

test('neither command overwrites what exists, and a damaged backup restores nothing', async () => {
  const server = await runBuiltServer();
  const { owner, tag } = await server.conversation();
  const file = join(scratchFolder(), 'tags backup');
  expect(await runCommand(['backup', file], server.env)).toMatchObject({ code: 0 });
  await owner.editTag(tag.id, { name: 'Newer than the backup' });
  const first = readFileSync(file);

  expect(await runCommand(['backup', file], server.env)).toEqual({
    code: 1,
    output: `Cannot back up.\n${file} exists. Choose a new name.\n`,
  });
  expect(readFileSync(file).equals(first)).toBe(true);

  expect(await runCommand(['restore', file], server.env)).toEqual({
    code: 1,
    output: expect.stringMatching(/^Cannot restore.\n.+ already holds a database/),
  });
  expect((await owner.get(`/tags/${tag.id}`)).body.name).toBe('Newer than the backup');

  const place = await emptyPlace();
  for (const content of ['', first.subarray(0, -1000)]) {
    writeFileSync(`${file}.bad`, content);
    expect(await runCommand(['restore', `${file}.bad`], place)).toEqual({
      code: 1,
      output: expect.stringMatching(/^Cannot restore.\n\S.+\n$/),
    });
  }
  expect(await runCommand(['restore', file], place)).toMatchObject({ code: 0 });
});

test('settings that lead to no database make no backup', async () => {
  const file = join(scratchFolder(), 'tags.backup');
  expect(await runCommand(['backup', file], await emptyPlace())).toEqual({
    code: 1,
    output: expect.stringContaining('no database'),
  });
  expect(existsSync(file)).toBe(false);
});
