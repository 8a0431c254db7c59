import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { finderClient } from './support/clients';
import { allTags, bodiesOf, runBuiltServer } from './support/running';
import { eventually } from './support/waiting';

const KILLS = 20;

/** Repeats a step until the server dies under it. Any other failure fails the test. */
async function untilKilled(step: () => Promise<unknown>) {
  try {
    for (;;) await step();
  } catch (error) {
    if (!['ECONNRESET', 'ECONNREFUSED', 'EPIPE'].includes(error.code)) throw error;
  }
}

test(`${KILLS} kills during writes lose nothing that was acknowledged`, async () => {
  const server = await runBuiltServer();
  const { owner, tag: edited } = await server.conversation();
  const made = new Map<string, string>();
  const said = new Map<object, string[]>();
  let lastEdit = edited;

  for (let round = 0; round < KILLS; round++) {
    const waitingFor = new Set(['tag', 'edit', 'message']);
    let surplus = round % 7;
    let killed;
    // The kill comes hard on an answer, of a different kind each round, with the rest mid-write.
    const acknowledged = (kind: string) => {
      waitingFor.delete(kind);
      const isDue = waitingFor.size === 0 && kind === ['tag', 'edit', 'message'][round % 3];
      if (isDue && surplus-- === 0) killed = server.stop('SIGKILL');
    };
    const makeTag = async () => {
      const tag = await owner.createTag({ name: randomUUID() });
      made.set(tag.id, tag.name);
      acknowledged('tag');
      return tag;
    };
    const edit = async () => {
      const text = randomUUID();
      lastEdit = await owner.editTag(edited.id, { reward: text, contact: { address: text } });
      acknowledged('edit');
    };
    const talk = async () => {
      const chat = await finderClient(server.url, (await makeTag()).shortCode).startChat();
      said.set(chat, []);
      for (let count = 0; count < 10; count++) {
        const body = randomUUID();
        const answer = await (count % 2 ? owner.say(chat.id, body) : chat.say(body));
        expect(answer.status).toBe(201);
        said.get(chat).push(body);
        acknowledged('message');
      }
    };
    await Promise.all([makeTag, edit, talk, talk].map(untilKilled));
    expect(await killed).toBeNull();
    await server.start();

    // The edit that was cut off may be stored too, but only whole. On PostgreSQL it may still
    // be committing, so a write to the account goes first and waits for it.
    const { address } = (await owner.patch('/me/contact', {})).body;
    const stored = (await owner.get(`/tags/${edited.id}`)).body;
    expect([0, 1]).toContain(stored.version - lastEdit.version);
    if (stored.version === lastEdit.version) expect(stored.reward).toBe(lastEdit.reward);
    expect(address).toBe(stored.reward);
  }

  const names = new Map((await allTags(owner)).map(({ id, name }) => [id, name]));
  expect([...made].filter(([id, name]) => names.get(id) !== name)).toEqual([]);
  for (const [chat, bodies] of said) {
    const stored = bodiesOf(await chat.messages());
    expect(stored.slice(0, bodies.length)).toEqual(bodies);
    expect(stored.length - bodies.length).toBeLessThanOrEqual(1);
  }
  expect(server.output()).not.toContain('failed');
}, 240_000);

test('SIGTERM answers the request under way, sends sockets away and exits cleanly', async () => {
  const server = await runBuiltServer();
  const { owner, chat } = await server.conversation();
  const app = await owner.connect();
  // As a browser opens one, in case it needs it.
  const unused = connect(server.port, '127.0.0.1').on('error', () => {});
  await once(unused, 'connect');

  const body = JSON.stringify({ clientId: randomUUID(), body: 'Sent while stopping' });
  const underWay = request(`${server.url}/chats/${chat.id}/messages`, {
    method: 'POST',
    headers: { ...chat.headers, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(underWay, 'continue');

  const exitCode = server.stop('SIGTERM');
  expect(await app.closed).toBe(1001);
  const isHealthy = () =>
    server
      .health()
      .then(({ status }) => status === 200)
      .catch(() => false);
  await eventually(async () => !(await isHealthy()), '/health to stop answering 200');

  const [answer] = await once(underWay.end(body), 'response');
  expect(answer.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);

  await server.start();
  expect(bodiesOf(await chat.messages())).toContain('Sent while stopping');
  expect((await owner.get('/me')).status).toBe(200);
  expect(server.output()).not.toContain('failed');
});
