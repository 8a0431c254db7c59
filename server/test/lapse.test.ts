import { DAY } from '@qr-tag/core/limits';
import { MODES } from '@qr-tag/core/model';
import { expect, test } from 'vitest';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const NOTHING = { normal: [], traveling: [], lost: [] };
const TEXTS = { lostMessage: 'Call me on +351 912 345 678', reward: '€50' };
const REVEALING = {
  ...TEXTS,
  contact: { email: 'me@example.com' },
  visibility: { normal: ['email'], traveling: ['email'], lost: ['email'] },
};
const LAPSE_MAIL = /^Premium has ended/;

const endNow = (owner) => owner.post('/billing/cancel', { immediately: true });
async function runOut(owner) {
  await owner.post('/billing/cancel');
  await server.advance(7 * DAY);
}
const pageOf = async (tag) => (await server.finder(tag).scan()).body;

async function subscriber() {
  const owner = await server.signIn();
  await owner.buy('monthly');
  return owner;
}

test.each([
  ['is ended', endNow],
  ['runs out', runOut],
])('no finder sees a change when Premium %s', async (_how, end) => {
  const owner = await subscriber();
  const tags = [];
  for (const privateMode of [true, false]) {
    for (const mode of MODES) tags.push(await owner.createTag({ ...REVEALING, mode, privateMode }));
  }
  const before = await Promise.all(tags.map(pageOf));
  await end(owner);
  expect(await Promise.all(tags.map(pageOf))).toEqual(before);

  const hidden = { ...TEXTS, privateMode: false, visibility: NOTHING, version: 2 };
  const untouched = { ...TEXTS, visibility: REVEALING.visibility, version: 1 };
  expect((await owner.get('/tags')).body.tags.reverse()).toMatchObject([
    ...['normal', 'traveling', 'normal'].map((mode) => ({ ...hidden, mode })),
    ...MODES.map((mode) => ({ ...untouched, mode })),
  ]);
});

test('the owner is told once, in the app and by mail, which tags locked and left Private Mode', async () => {
  const owner = await subscriber();
  const keys = await owner.createTag({ name: 'Keys' });
  await owner.createTag({ name: 'Dog <b>collar</b>', mode: 'lost', privateMode: true });
  await owner.createTag({ name: 'Wallet' });
  await owner.editTag(keys.id, { reward: '€5' });
  expect((await owner.get('/billing/lapse')).body).toMatchObject({
    editable: { id: keys.id, name: 'Keys' },
    locked: [{ name: 'Wallet' }, { name: 'Dog <b>collar</b>' }],
    private: [{ name: 'Dog <b>collar</b>' }],
  });

  await runOut(owner);
  await server.advance(DAY);
  const { text, html } = await server.mailbox.take(owner.email, LAPSE_MAIL);
  expect(text).toContain('Only “Keys” can be edited');
  expect(text).toContain('“Wallet” and “Dog <b>collar</b>”');
  expect(text).toContain('Private Mode is off for “Dog <b>collar</b>”');
  expect(html).not.toContain('<b>collar');
  expect(
    server.mailbox.mails.filter(
      ({ to, subject }) => to === owner.email && LAPSE_MAIL.test(subject),
    ),
  ).toHaveLength(1);
  expect((await owner.get('/me')).body.lapseNotice).toBe(true);
});

test('a lapse that only locks tags is announced too, and one that changes no tag is not', async () => {
  const [withTwo, withOne] = [await subscriber(), await subscriber()];
  for (const owner of [withTwo, withTwo, withOne]) await owner.createTag();
  for (const owner of [withOne, withTwo]) await endNow(owner);
  await server.advance(0);
  expect((await server.mailbox.take(withTwo.email, LAPSE_MAIL)).text).not.toContain('Private Mode');
  expect(server.mailbox.mails.filter(({ to }) => to === withOne.email)).toHaveLength(1);
});

test('a locked Lost tag takes its message down, keeps its texts and stays locked', async () => {
  const owner = await subscriber();
  const tag = await owner.createTag({ ...TEXTS, mode: 'lost' });
  await owner.createTag();
  await endNow(owner);
  const hidden = await owner.patch(`/tags/${tag.id}`, {
    version: 1,
    visibility: NOTHING,
    mode: 'normal',
  });
  expect(hidden.body).toMatchObject({ ...TEXTS, mode: 'normal', locked: true });
  expect(await pageOf(tag)).toMatchObject({ lost: null, contact: {} });
});
