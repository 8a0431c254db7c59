import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { http } from '@/services/api/http';
import { finderOf, launch, newOwner } from './support/app';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const preview = () => within(screen.getByLabelText('Finder page preview'));
const storedTags = async (owner) => (await owner.get('/tags')).body.tags;

afterEach(() => jest.restoreAllMocks());

test('three taps make a first tag, and the next one opens the Paywall', async () => {
  const owner = await newOwner();
  const app = launch('/');
  await screen.findByText('Create your first tag');
  await press(/New tag/);
  await press(/Keys/, 'radio');
  await press('Save');
  await screen.findByLabelText('QR code for Keys');
  const [tag] = await storedTags(owner);
  expect(tag).toMatchObject({ name: 'Keys', itemType: 'keys' });
  expect(app.getPathname()).toBe(`/tags/${tag.id}`);

  await press('Back');
  await press(/New tag/);
  expect(app.getPathname()).toBe('/paywall');
});

test('the grid asks for a value, locks Traveling, and previews what the finder gets', async () => {
  const owner = await newOwner();
  const tag = await owner.createTag();
  launch(`/tags/${tag.id}/edit`);
  await press('Show phone when Normal', 'switch');
  await type('Phone number', '00351 912 345 678');
  expect(await preview().findByText('+351 912 345 678')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Show address when Traveling' })).toBeDisabled();
  await press('Traveling', 'tab');
  await waitFor(() => expect(preview().queryByText('+351 912 345 678')).toBeNull());

  await press('Save');
  await screen.findByText(/no need to reprint/);
  expect((await finderOf(tag).scan()).body.contact).toEqual({ phone: '+351912345678' });
});

test('Tag detail switches to Lost with a message and a reward', async () => {
  const tag = await (await newOwner()).createTag();
  launch(`/tags/${tag.id}`);
  await press(/Mode/);
  await press(/Lost/, 'radio');
  await type('Message to the finder', 'Please call');
  await type('Reward', '€50');
  await press('Switch to Lost');
  expect(await preview().findByText('Reward: €50')).toBeOnTheScreen();
  expect((await finderOf(tag).scan()).body.lost).toEqual({ message: 'Please call', reward: '€50' });
});

test("the system's Back asks about an edit, and deleting asks about the labels", async () => {
  const owner = await newOwner();
  const tag = await owner.createTag();
  launch(`/tags/${tag.id}/edit`);
  await type('Item name', 'Red suitcase');
  act(() => router.back());
  await press('Keep editing');
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Red suitcase');

  await press(/Delete tag/);
  expect(screen.getByText(/printed labels will stop working/)).toBeOnTheScreen();
  await press('Delete');
  await screen.findByText('Create your first tag');
  expect(await storedTags(owner)).toEqual([]);
});

test('a cold start with no network shows the tag and its QR, and a save keeps the form', async () => {
  const tag = await (await newOwner()).createTag();
  const firstRun = launch(`/tags/${tag.id}`);
  await screen.findByLabelText('QR code for Blue suitcase');
  firstRun.unmount();

  jest.spyOn(http, 'request').mockRejectedValue({ isAxiosError: true });
  launch('/');
  await screen.findByText(/^Offline\. These are your tags/);
  await press(/Blue suitcase/);
  const qr = await screen.findByLabelText('QR code for Blue suitcase');
  expect(JSON.stringify(qr.props.source)).toContain('data:image/png;base64,iVBOR');
  await press('Edit');
  await type('Item name', 'Red suitcase');
  await press('Save');
  await screen.findByText('Offline, try again');
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Red suitcase');
});
