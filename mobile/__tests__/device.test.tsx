import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';
import { http } from '@/services/api/http';
import { serverCopies } from '@/services/storage/shelves';
import { launch, moveToNetwork, newOwner } from './support/app';

const offlineBanner = () => screen.queryByText(/^Offline\. These are your tags/);

afterEach(() => {
  moveToNetwork('wifi');
  jest.restoreAllMocks();
});

test('the app follows the network, and one without internet still reaches a local server', async () => {
  await (await newOwner()).createTag();
  launch('/');
  await screen.findByText('Blue suitcase');
  moveToNetwork('none');
  await waitFor(() => expect(offlineBanner()).toBeOnTheScreen());

  const request = jest.spyOn(http, 'request');
  moveToNetwork('wifi', { internet: false });
  await waitFor(() => expect(offlineBanner()).not.toBeOnTheScreen());
  await waitFor(() => expect(request.mock.calls.map(([{ url }]) => url)).toContain('/tags'));
});

test('with motion on, the skeleton pulses down and up again while the tags load', async () => {
  await newOwner();
  jest.spyOn(http, 'request').mockReturnValue(new Promise(() => {}));
  launch('/');
  const skeleton = await screen.findByRole('progressbar');
  const blocks = skeleton.find((it) => typeof it.type === 'string' && it.props.jestAnimatedStyle);
  await waitFor(() => expect(getAnimatedStyle(blocks).opacity).toBeLessThan(0.7));
  await waitFor(() => expect(getAnimatedStyle(blocks).opacity).toBeGreaterThan(0.8));
});

test('a keychain that throws leads to Sign in', async () => {
  await newOwner();
  jest.spyOn(require('expo-secure-store'), 'getItem').mockImplementation(() => {
    throw new Error('Could not decrypt the value');
  });
  const app = launch('/');
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});

test('a fault while drawing shows a way on, not a blank screen', async () => {
  await (await newOwner()).createTag();
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(serverCopies, 'read').mockImplementation(() => {
    throw new Error('Storage failed');
  });
  launch('/');
  await screen.findByText('Something went wrong');
  expect(reported).toHaveBeenCalled();

  broken.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Blue suitcase')).toBeOnTheScreen();
});
