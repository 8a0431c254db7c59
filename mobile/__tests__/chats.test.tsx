import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { newId } from '@/services/ids';
import { ownerSocket } from '@/services/realtime/owner-socket';
import { finderOf, launch, newOwner } from './support/app';

async function startedChat() {
  const owner = await newOwner();
  const tag = await owner.createTag();
  const finder = await finderOf(tag).startChat();
  await finder.say('Found it at gate 12');
  return { owner, tag, finder };
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a chat arrives live in the list, opens, and takes a reply', async () => {
  const tag = await (await newOwner()).createTag();
  launch('/chats');
  await screen.findByText('No chats yet');
  await waitFor(() => expect(ownerSocket.state()).toBe('live'));

  const finder = await finderOf(tag).startChat();
  await finder.say('Found it at gate 12');
  await press(/^Finder 1, Blue suitcase, 1 unread, Found it at gate 12/);

  await screen.findByLabelText('Finder: Found it at gate 12');
  fireEvent.changeText(screen.getByLabelText('Message'), '  On my way ');
  await press('Send');
  await screen.findByText(/· Sent$/);
  expect((await finder.messages()).map(({ body }) => body)).toEqual([
    'Found it at gate 12',
    'On my way',
  ]);

  await finder.post(`/chats/${finder.id}/seen`, { seq: 2 });
  await screen.findByText(/· Seen$/);
});

test('blocking ends the chat, and reopening brings the input back', async () => {
  const { finder } = await startedChat();
  launch(`/chats/${finder.id}`);
  await screen.findByText('Finder 1');
  await press('Chat options');
  await press(/Block finder/);
  await screen.findByText(/You blocked this finder/);
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect((await finder.say('Hello?')).status).toBe(409);

  await press('Reopen chat');
  await screen.findByLabelText('Message');
  expect((await finder.say('Hello?')).status).toBe(201);
});

test('a message that is too long stays in the input, also after a restart', async () => {
  const { finder } = await startedChat();
  const text = '🧳'.repeat(1001);
  const app = launch(`/chats/${finder.id}`);
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await press('Send');
  await screen.findByText(/at most 1,?000 characters/);
  app.unmount();

  launch(`/chats/${finder.id}`);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(text);
  expect(await finder.messages()).toHaveLength(1);
});

test('an open chat says so when its tag is deleted elsewhere', async () => {
  const { owner, tag, finder } = await startedChat();
  launch(`/chats/${finder.id}`);
  await screen.findByLabelText('Finder: Found it at gate 12');
  await owner.delete(`/tags/${tag.id}`);
  expect(await screen.findByText('This chat is gone')).toBeOnTheScreen();
});

test('whereabouts lead to the desk card, and "I got it back" ends the chat', async () => {
  const { finder } = await startedChat();
  const whereabouts = { state: 'handedIn', place: 'Terminal 3', keptUntil: '2027-01-15' };
  await finder.post(`/chats/${finder.id}/messages`, { clientId: newId(), whereabouts });
  launch(`/chats/${finder.id}`);
  await press('Show at the desk');
  await screen.findByText('I have come to collect this.');
  await press('Done');
  await press('I got it back');
  await press('Yes, I have it');
  await screen.findByText(/You closed this chat/);
  expect((await finder.messages()).at(-1).quickReply).toBe('gotItBack');
});
