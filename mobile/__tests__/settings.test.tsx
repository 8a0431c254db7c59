import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { readToken } from '@/services/storage/token';
import { launch, newOwner } from './support/app';

test('a purchase returns to Settings, which shows the trial', async () => {
  const owner = await newOwner();
  const app = launch('/settings');
  fireEvent.press(await screen.findByText('See Premium'));
  fireEvent.press(await screen.findByText('Monthly'));
  fireEvent.press(screen.getByText('Start free trial'));
  await screen.findByText(/^Free trial until/);
  expect(app.getPathname()).toBe('/settings');
  expect((await owner.get('/billing/plan')).body.planSource).toBe('monthly');
});

test('deleting the account asks first, then forgets the token', async () => {
  const owner = await newOwner();
  const app = launch('/settings');
  fireEvent.press(await screen.findByText('Delete account'));
  expect(screen.getByText(/Every printed label stops working/)).toBeOnTheScreen();
  expect((await owner.get('/me')).status).toBe(200);

  fireEvent.press(screen.getAllByText('Delete account').at(-1));
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  expect(readToken()).toBeNull();
  expect((await owner.get('/me')).status).toBe(401);
});
