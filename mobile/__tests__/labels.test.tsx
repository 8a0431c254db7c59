import { printAsync } from 'expo-print';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { launch, newOwner } from './support/app';

const mockFiles = new Map();

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    this.uri = `${folder}/${name}`;
    this.create = () => {};
    this.write = (bytes) => mockFiles.set(this.uri, Buffer.from(bytes));
  },
}));

test("the server's label goes to the print sheet and the share sheet", async () => {
  const owner = await newOwner();
  const tag = await owner.createTag();
  const file = `file:///cache/tag-Blue-suitcase-${tag.shortCode}`;
  launch(`/tags/${tag.id}`);
  fireEvent.press(await screen.findByText('Print or share QR'));
  expect(screen.getByText(/A finder cannot open this tag/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Print'));
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri: `${file}.pdf` }));
  expect(mockFiles.get(`${file}.pdf`).toString('latin1')).toMatch(/^%PDF[^]*%%EOF\s*$/);

  fireEvent.press(screen.getByText('Share PNG'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(`${file}.png`, { mimeType: 'image/png' }),
  );
  const served = await owner.get(`/tags/${tag.id}/qr.png`);
  expect(mockFiles.get(`${file}.png`).toString('hex')).toBe(served.bytes.toString('hex'));
});

test('several tags go to the print sheet as one PDF, and change mode together', async () => {
  const owner = await newOwner();
  await owner.buy();
  await owner.createTag();
  await owner.createTag({ name: 'Skis' });
  launch('/tags/select');
  fireEvent.press(await screen.findByText('Select all'));
  fireEvent.press(screen.getByText('Print'));
  fireEvent.press(screen.getAllByText(/^One file/)[0]);
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/tags-2.pdf' }));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(screen.getByText('Set mode'));
  fireEvent.press(screen.getByText('Traveling'));
  fireEvent.press(screen.getByText('Switch 2 tags to Traveling'));
  expect(await screen.findByText('Traveling 2')).toBeOnTheScreen();
});
