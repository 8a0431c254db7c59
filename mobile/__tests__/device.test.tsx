import {
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
  within,
} from 'expo-router/testing-library';
import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { getAnimatedStyle } from 'react-native-reanimated';
import { PillButton } from '@/components/buttons/PillButton';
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
  const request = jest.spyOn(http, 'request');
  const listReads = () => request.mock.calls.filter(([{ url }]) => url === '/tags').length;
  launch('/');
  await screen.findByText('Blue suitcase');
  moveToNetwork('none');
  await waitFor(() => expect(offlineBanner()).toBeOnTheScreen());

  // No new read of the list starts while an earlier one is under way.
  let earlier;
  do {
    earlier = listReads();
    await Promise.allSettled(request.mock.results.map(({ value }) => value));
    await new Promise((resolve) => setTimeout(resolve));
  } while (listReads() > earlier);
  moveToNetwork('wifi', { internet: false });
  await waitFor(() => expect(offlineBanner()).not.toBeOnTheScreen());
  await waitFor(() => expect(listReads()).toBeGreaterThan(earlier));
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

test('a fault while drawing shows a way on, even when a damaged copy caused it', async () => {
  await (await newOwner()).createTag();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  serverCopies.write('tags', { byId: { first: null, second: null } });
  const tryAgain = async () => {
    await screen.findByText('Something went wrong');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Try again' }));
  };
  launch('/');
  await tryAgain();
  expect(serverCopies.read('tags')).toBeDefined();
  await tryAgain();
  expect(await screen.findByText('Blue suitcase')).toBeOnTheScreen();
});

test("a phone never shows one owner's copies to another", async () => {
  await (await newOwner()).createTag();
  const firstRun = launch('/');
  await screen.findByText('Blue suitcase');
  await waitFor(() => expect(serverCopies.read('account').user).toBeTruthy());
  firstRun.unmount();

  await newOwner();
  jest.spyOn(http, 'request').mockRejectedValue({ isAxiosError: true });
  launch('/');
  await screen.findByText('Could not load this');
  expect(screen.queryByText('Blue suitcase')).toBeNull();
});

test('a second tap that a busy phone reports on the same control counts for nothing', () => {
  const onPress = jest.fn();
  render(<PillButton label="Send" onPress={onPress} />);
  const tapAt = (pageX) =>
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX, pageY: 500 } });
  tapAt(100);
  tapAt(108);
  expect(onPress).toHaveBeenCalledTimes(1);
  tapAt(200);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a sheet stands in keyboard-controller's avoiding view, behind a shield at first", async () => {
  const tag = await (await newOwner()).createTag();
  launch(`/tags/${tag.id}`);
  fireEvent.press(await screen.findByRole('button', { name: /Mode/ }), {
    nativeEvent: { pageX: 100, pageY: 300 },
  });
  const sheet = within(screen.UNSAFE_getByType(Modal));
  const shields = () => sheet.queryAllByTestId('tap-shield', { includeHiddenElements: true });
  expect(shields().at(-1)).toHaveStyle(StyleSheet.absoluteFill);
  await waitFor(() => expect(shields()).toHaveLength(0));

  const avoiding = sheet.UNSAFE_getByType(KeyboardAvoidingView);
  expect(avoiding.props.behavior).toBe('padding');
  expect(within(avoiding).getByRole('radio', { name: /Lost/ })).toBeOnTheScreen();
});
