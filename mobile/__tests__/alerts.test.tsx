import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { Linking, Modal } from 'react-native';
import { http } from '@/services/api/http';
import { underSystemSheet } from '@/services/push/presence';
import { ownerSocket } from '@/services/realtime/owner-socket';
import { finderOf, launch, moveApp, newOwner } from './support/app';

const SCANNED = "Your tag 'Blue suitcase' was scanned in Unknown city";
const ACK = { type: 'alert:ack', id: expect.any(String) };

async function connectedApp() {
  jest.clearAllMocks();
  const owner = await newOwner();
  const tag = await owner.createTag();
  const app = launch('/');
  await screen.findByText('Blue suitcase');
  await waitFor(() => expect(ownerSocket.state()).toBe('live'));
  return { owner, tag, app, send: jest.spyOn(ownerSocket, 'send') };
}

test('in use, a scan shows a notice that opens the tag, and is acknowledged', async () => {
  const { tag, app, send } = await connectedApp();
  await finderOf(tag).scan();
  fireEvent.press(await screen.findByText(SCANNED));
  expect(app.getPathname()).toBe(`/tags/${tag.id}`);
  expect(send).toHaveBeenCalledWith(ACK);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(await screen.findByText('Unknown city')).toBeOnTheScreen();
});

test('an alert is drawn in an open sheet’s window, and waits out a system sheet unacknowledged', async () => {
  const { tag, send } = await connectedApp();
  fireEvent.press(screen.getByText('Blue suitcase'));
  fireEvent.press(await screen.findByText('Print or share QR'));
  let close;
  const closed = underSystemSheet(new Promise((resolve) => (close = resolve)));
  await finderOf(tag).scan();
  await within(screen.UNSAFE_getByType(Modal)).findByText(SCANNED);
  expect(send).not.toHaveBeenCalledWith(ACK);
  close();
  await closed;
  expect(send).toHaveBeenCalledWith(ACK);
});

test('opening a tag tells the server that the owner has looked at it', async () => {
  const { tag } = await connectedApp();
  const request = jest.spyOn(http, 'request');
  fireEvent.press(screen.getByText('Blue suitcase'));
  const seen = expect.objectContaining({ method: 'POST', url: `/tags/${tag.id}/seen` });
  await waitFor(() => expect(request).toHaveBeenCalledWith(seen));
});

test('in the background, a message notifies, and only the tap acknowledges it', async () => {
  const { tag, app, send } = await connectedApp();
  moveApp('background');
  const finder = await finderOf(tag).startChat();
  await finder.say('Found it at gate 12');
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(request.content.body).toBe("New message about 'Blue suitcase'");
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    request.trigger.channelId,
    expect.objectContaining({ enableVibrate: true }),
  );
  expect(send).not.toHaveBeenCalled();

  // Resuming replaces the socket, so the answer has to wait for the new one.
  moveApp('active');
  const [[tap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  act(() => tap({ notification: { request } }));
  expect(app.getPathname()).toBe(`/chats/${finder.id}`);
  await waitFor(() => expect(send).toHaveLastReturnedWith(true));
  expect(send).toHaveBeenLastCalledWith({ type: 'alert:ack', id: request.identifier });
  await screen.findByLabelText('Finder: Found it at gate 12');
});

test('with notifications denied, the tag list links to the system settings', async () => {
  await connectedApp();
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  moveApp('active');
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a token revoked elsewhere signs this phone out and clears its notifications', async () => {
  const { owner, app } = await connectedApp();
  await owner.post('/auth/sign-out');
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
