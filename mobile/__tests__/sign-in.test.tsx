import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { SERVER_URL } from '@/services/api/address';
import { readToken } from '@/services/storage/token';
import { ownerClient } from '../../server/test/support/clients';
import { launch, mailedToken, newOwner } from './support/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('the emailed link signs in after a tap, and the token goes to the secure store', async () => {
  const email = `${randomUUID()}@example.com`;
  launch('/');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await press('Email me a link');
  await screen.findByText('Check your email');

  const token = await mailedToken(email);
  act(() => router.navigate(`/verify?token=${token}`));
  await screen.findByText('Finish signing in');
  expect(readToken()).toBeNull();
  await press('Sign in');
  await screen.findByText('Create your first tag');
  expect((await ownerClient(SERVER_URL, readToken()).get('/me')).body.email).toBe(email);
  expect(router.canGoBack()).toBe(false);
});

test("another account's link, opened over the tag list, replaces that list", async () => {
  const other = await newOwner();
  await other.createTag({ name: 'House keys' });
  await (await newOwner()).createTag();
  launch('/');
  await screen.findByText('Blue suitcase');

  await other.post('/auth/email-link', { email: other.user.email });
  const token = await mailedToken(other.user.email);
  act(() => router.navigate(`/verify?token=${token}`));
  await press('Sign in');
  await press(/House keys/);
  await screen.findByLabelText('QR code for House keys');
  expect(screen.queryByText('Blue suitcase', { includeHiddenElements: true })).toBeNull();
});

test('the same account’s link leads back to the screen that was open, and revokes the old token', async () => {
  const owner = await newOwner();
  const app = launch('/change-email');
  await screen.findByLabelText('New email');
  await owner.post('/auth/email-link', { email: owner.user.email });
  const token = await mailedToken(owner.user.email);
  act(() => router.navigate(`/verify?token=${token}`));
  await press('Sign in');
  await waitFor(async () => expect((await owner.get('/me')).status).toBe(401));
  expect(app.getPathname()).toBe('/change-email');
});

test('a used link says so and leads back to Sign in', async () => {
  launch('/verify?token=used');
  await press('Sign in');
  await press('Get a new link');
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
