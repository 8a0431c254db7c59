import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { finderClient, signIn } from '../support/clients';
import {
  allTags,
  bodiesOf,
  expectUnavailable,
  runBuiltServer,
  runCommand,
  scratchFolder,
} from '../support/running';
import { BUILT_SERVER } from '../support/server-process';

// The kernel fails each write past a process's file size limit, as it does on a full disk.
// Only Linux can move that limit while the process runs.
const withPrlimit = test.runIf(process.platform === 'linux');
const limitFiles = (pid: number, bytes: number | 'unlimited') =>
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

withPrlimit('on a full disk, pages and chats stay readable and writes say why not', async () => {
  const server = await runBuiltServer();
  const { owner, tag, finder, chat } = await server.conversation();
  await owner.say(chat.id, 'Thank you');
  const page = await chat.connect();
  limitFiles(server.pid(), 0);

  const clientId = randomUUID();
  for (const answer of [
    await server.health(),
    await chat.say('Are you there?', clientId),
    await owner.post('/tags', { name: 'Keys' }),
    await owner.patch(`/tags/${tag.id}`, { version: tag.version, name: 'Red suitcase' }),
    await owner.post('/auth/email-link', { email: owner.email }),
  ]) {
    expectUnavailable(answer, /disk may be full/);
  }
  page.send({ type: 'message:send', sessionId: chat.id, clientId, body: 'Are you there?' });
  expect(await page.take('error')).toMatchObject({ clientId, code: 'unavailable' });
  expect(page.ofType('message:new')).toEqual([]);
  expect(server.output()).toContain('disk may be full');

  const html = { accept: 'text/html' };
  expect(await finderClient(server.url, tag.shortCode).scan(html)).toMatchObject({
    status: 200,
    text: expect.stringContaining('Blue suitcase'),
  });
  expect(await finder.get(`/t/${tag.shortCode}/chat`, html)).toMatchObject({
    status: 200,
    text: expect.stringContaining('Thank you'),
  });
  expect(bodiesOf(await chat.messages())).toEqual(['Found it at gate 12', 'Thank you']);
  expect((await chat.connect()).frames).toMatchObject([{ type: 'ready' }]);
  expect((await owner.get('/tags')).body.tags).toMatchObject([{ name: 'Blue suitcase' }]);

  limitFiles(server.pid(), 'unlimited');
  expect((await server.health()).status).toBe(200);
  expect((await chat.say('Are you there?', clientId)).status).toBe(201);
  expect((await page.take('message:new')).message.seq).toBe(3);
  expect((await signIn(server.url, server.mailbox, owner.email)).user.id).toBe(owner.user.id);
});

withPrlimit('a disk that fills during writes keeps exactly those it acknowledged', async () => {
  const server = await runBuiltServer();
  const { owner, tag } = await server.conversation();
  limitFiles(server.pid(), 1_500_000);

  const acknowledged = [tag.name];
  async function writeUntilFull() {
    const name = randomUUID();
    const answer = await owner.post('/tags', { name, description: '🧳'.repeat(300) });
    if (answer.status !== 201) return expectUnavailable(answer, /disk may be full/);
    acknowledged.push(name);
    return writeUntilFull();
  }
  await Promise.all(Array.from({ length: 8 }, writeUntilFull));
  expect(acknowledged.length).toBeGreaterThan(1);

  await server.restart('SIGKILL');
  expect((await allTags(owner)).map(({ name }) => name).sort()).toEqual(acknowledged.sort());
});

withPrlimit('a backup that runs out of room leaves no file behind', async () => {
  const server = await runBuiltServer();
  const folder = scratchFolder();
  const cramped = ['prlimit', '--fsize=50000', ...BUILT_SERVER];
  expect(await runCommand(['backup', join(folder, 'tags.backup')], server.env, cramped)).toEqual({
    code: 1,
    output: expect.stringMatching(/^Cannot back up.\n.*disk/),
  });
  expect(readdirSync(folder)).toEqual([]);
});
