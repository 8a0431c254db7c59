import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { finderChatClient } from '../support/clients';
import { newDatabase, runSql, startPostgres } from '../support/postgres';
import { allTags, bodiesOf, expectUnavailable, runBuiltServer } from '../support/running';
import { eventually } from '../support/waiting';

const TRY_AGAIN = 1013;
let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.dispose());

/** The processes of this file's PostgreSQL that serve one server. */
const backendsOf = async (name: string, filter = 'true') =>
  (
    await runSql(
      postgres.url,
      `select pid from pg_stat_activity where application_name = '${name}' and ${filter}`,
    )
  ).map(({ pid }) => pid);

async function namedServer(database) {
  const name = randomUUID();
  const DATABASE_URL = `${database.DATABASE_URL}?application_name=${name}`;
  return { name, ...(await runBuiltServer({ ...database, DATABASE_URL })) };
}

/** Their connections stay open and silent, as behind a firewall that has forgotten them. */
function freeze(pids: number[]) {
  const frozen = [...pids];
  const thaw = () => frozen.splice(0).forEach((pid) => process.kill(pid, 'SIGCONT'));
  onTestFinished(thaw);
  for (const pid of pids) process.kill(pid, 'SIGSTOP');
  return thaw;
}

test.each(['fast', 'immediate'])('PostgreSQL stops in %s mode and comes back', async (mode) => {
  const server = await namedServer(await newDatabase(postgres.url));
  const { owner, tag, finder, chat } = await server.conversation();
  const app = await owner.connect();

  const acknowledged = [];
  async function writeUntilDown() {
    const answer = await owner.post('/tags', { name: 'Keys' });
    if (answer.status !== 201) return expectUnavailable(answer, /cannot reach its database/);
    acknowledged.push(answer.body.id);
    return writeUntilDown();
  }
  const stopping = eventually(() => acknowledged.length > 5).then(() => postgres.stop(mode));
  await Promise.all([stopping, writeUntilDown(), writeUntilDown(), writeUntilDown()]);

  expect(await app.closed).toBe(TRY_AGAIN);
  // Neither a 401 nor a 404: the owner stays signed in, and the tag is not called inactive.
  for (const answer of [await server.health(), await owner.get('/me'), await chat.say('Hello')]) {
    expectUnavailable(answer, /database/);
  }
  expect((await finder.scan({ accept: 'text/html' })).status).toBe(503);
  expect(await (await chat.connect()).closed).toBe(TRY_AGAIN);

  await postgres.start();
  await server.healthBecomes(200);
  const again = await owner.connect();
  await chat.say('Back again');
  expect((await again.take('message:new')).message.body).toBe('Back again');
  expect((await allTags(owner)).map(({ id }) => id)).toEqual(
    expect.arrayContaining([tag.id, ...acknowledged]),
  );
});

test('when a listening connection is cut or goes silent, its clients catch up', async () => {
  const database = await newDatabase(postgres.url);
  const [first, second] = await Promise.all([namedServer(database), namedServer(database)]);
  const { owner, chat: started } = await first.conversation();
  const chat = finderChatClient(second.url, started);
  const cut = ([pid]) => runSql(postgres.url, `select pg_terminate_backend(${pid}, 10000)`);

  for (const lose of [cut, freeze]) {
    const page = await chat.connect();
    const known = (await chat.messages()).length;
    await lose(await backendsOf(second.name, "(query like 'listen%' or query = 'select 1')"));
    await owner.say(chat.id, 'Missed');
    // A client that is sent away comes back and reads what it missed.
    expect(await page.closed).toBe(TRY_AGAIN);
    expect(JSON.stringify(page.frames)).not.toContain('Missed');

    await second.healthBecomes(200);
    const again = await chat.connect();
    const { body } = await chat.get(`/chats/${chat.id}/messages?after=${known}`);
    expect(bodiesOf(body.messages)).toEqual(['Missed']);
    await owner.say(chat.id, 'Live');
    expect((await again.take('message:new')).message.body).toBe('Live');
  }
});

test('/health says so when writes hang, or the database is read-only', async () => {
  const database = await newDatabase(postgres.url);
  const server = await namedServer(database);
  const { owner, finder } = await server.conversation();

  const holder = new pg.Client(database.DATABASE_URL);
  await holder.connect();
  await holder.query('begin; lock table counters');
  expectUnavailable(await server.health().finally(() => holder.end()), /too slow/);
  await server.healthBecomes(200);

  // As after a failover to a standby.
  const setReadOnly = async (value: string) => {
    await runSql(postgres.url, `alter system set default_transaction_read_only = ${value}`);
    await runSql(postgres.url, 'select pg_reload_conf()');
  };
  await setReadOnly('on');
  await server.healthBecomes(503);
  expect((await finder.scan()).body.name).toBe('Blue suitcase');
  expect((await owner.get('/tags')).status).toBe(200);
  await setReadOnly('off');
  await server.healthBecomes(200);
});
