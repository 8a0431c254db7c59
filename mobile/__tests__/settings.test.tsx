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

test('deleting the account asks first, says that it is done, and forgets the token', async () => {
  const owner = await newOwner();
  const app = launch('/settings');
  await screen.findByText(owner.user.email);
  fireEvent.press(screen.getByText('Delete account'));
  await screen.findByText(/Every printed label stops working/);
  fireEvent.press(await screen.findByRole('button', { name: 'Delete account' }));
  await screen.findByText('Delete your account?');
  expect((await owner.get('/me')).status).toBe(200);

  fireEvent.press(screen.getAllByText('Delete account').at(-1));
  await screen.findByText('Your account was deleted');
  fireEvent.press(screen.getByText('Done'));
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  expect(readToken()).toBeNull();
  expect((await owner.get('/me')).status).toBe(401);
});
