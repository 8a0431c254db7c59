import { DAY } from '@qr-tag/core/limits';
import { describe, expect, test } from 'vitest';
import { inParallel, tally } from './support/counting';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const NOTHING = { normal: [], traveling: [], lost: [] };
const showingEmail = { visibility: { normal: ['email'] }, contact: { email: 'me@example.com' } };
const inDays = (days) => new Date(server.services.now() + days * DAY).toISOString();

test('the free plan has one tag, also in parallel, and no Private Mode', async () => {
  const owner = await server.signIn();
  expect((await owner.post('/tags', { name: 'Bag', privateMode: true })).status).toBe(402);
  expect(tally(await inParallel(8, () => owner.post('/tags', { name: 'Bag' })))).toEqual({
    201: 1,
    402: 7,
  });
  await owner.buy('yearly');
  expect((await owner.post('/tags', { name: 'Keys', privateMode: true })).status).toBe(201);
});

test('an account gets one trial of 7 days', async () => {
  const owner = await server.signIn();
  const trial = {
    plan: 'premium',
    planSource: 'monthly',
    trialEndsAt: inDays(7),
    renewsAt: inDays(7),
    planEndsAt: null,
    trialAvailable: false,
  };
  expect(await owner.buy('monthly')).toEqual(trial);
  expect((await owner.post('/billing/restore')).body).toEqual(trial);
  expect((await owner.post('/billing/cancel', { immediately: true })).body).toMatchObject({
    plan: 'free',
    planSource: 'none',
  });
  expect(await owner.buy('yearly')).toMatchObject({ plan: 'premium', trialEndsAt: null });
});

test('a subscription renews until cancelled, and then lasts to the end of its period', async () => {
  const owner = await server.signIn();
  await owner.buy('monthly');
  await server.advance(10 * DAY);
  expect((await owner.post('/billing/cancel')).body).toMatchObject({
    plan: 'premium',
    planEndsAt: inDays(27),
  });
  expect((await owner.buy('monthly')).planEndsAt).toBeNull();
  await owner.buy('lifetime');
  expect(
    tally([
      await owner.post('/billing/cancel'),
      await owner.post('/billing/purchase', { product: 'monthly' }),
    ]),
  ).toEqual({ 409: 2 });
});

test('changing plan never shortens a period already begun, and adds none', async () => {
  const owner = await server.signIn();
  await owner.buy('yearly');
  await server.advance(10 * DAY);
  const endOfYear = inDays(362);
  for (const product of ['monthly', 'yearly', 'monthly']) {
    await owner.buy(product);
    expect((await owner.post('/billing/cancel')).body).toMatchObject({
      planSource: product,
      planEndsAt: endOfYear,
    });
  }
  expect(await owner.buy('monthly')).toMatchObject({ planEndsAt: null, renewsAt: endOfYear });
});

test('expiry switches Private Mode off without the app, and shows nothing unasked', async () => {
  const owner = await server.signIn();
  await owner.buy('monthly');
  const tag = await owner.createTag({ ...showingEmail, privateMode: true });
  await owner.post('/billing/cancel');
  await server.advance(7 * DAY);
  expect(
    (await server.finder(tag, { 'x-forwarded-for': '193.136.0.1' }).scan()).body.contact,
  ).toEqual({});
  expect((await owner.get(`/tags/${tag.id}`)).body).toMatchObject({
    privateMode: false,
    visibility: NOTHING,
    lastScan: { city: 'Lisbon' },
  });
  expect((await owner.get('/me')).body).toMatchObject({ plan: 'free', lapseNotice: true });
});

test('after a lapse only the tag saved last is editable; the others work, hide and delete', async () => {
  const { owner, tag: first } = await server.ownerWithTag(showingEmail, { premium: true });
  const [second, third] = [await owner.createTag(showingEmail), await owner.createTag()];
  await owner.editTag(first.id, { name: 'Saved last' });
  await owner.post('/billing/cancel', { immediately: true });
  const editable = async () =>
    (await owner.get('/tags')).body.tags.filter(({ locked }) => !locked).map(({ id }) => id);
  expect(await editable()).toEqual([first.id]);

  const edit = (fields) => owner.patch(`/tags/${second.id}`, { version: 1, ...fields });
  const refused = [
    await edit({ name: 'New' }),
    await edit({ visibility: NOTHING, mode: 'lost' }),
    await owner.post('/tags', { name: 'More' }),
  ];
  expect(tally(refused)).toEqual({ 402: 3 });
  const finder = server.finder(second);
  expect((await finder.scan()).body.contact).toEqual({ email: 'me@example.com' });
  expect((await owner.say((await finder.startChat()).id, 'Hello')).status).toBe(201);
  expect((await owner.get(`/tags/${second.id}/qr.png`)).status).toBe(200);

  expect((await edit({ visibility: NOTHING })).body).toMatchObject({
    locked: true,
    visibility: NOTHING,
  });
  expect((await finder.scan()).body.contact).toEqual({});
  await owner.delete(`/tags/${first.id}`);
  expect(await editable()).toEqual([third.id]);
});

describe('with purchases off', () => {
  const closed = useTestServer({ SIMULATED_PURCHASES: 'off' });

  test('the server says so and sells nothing', async () => {
    const owner = await closed.signIn();
    expect((await owner.get('/info')).body.purchases).toBe(false);
    expect((await owner.post('/billing/purchase', { product: 'lifetime' })).status).toBe(403);
  });
});
