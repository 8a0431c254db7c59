/** MMKV's own stand-in forgets a file when it is opened again, and knows nothing of keys. */
const mockFiles = new Map();
jest.mock('react-native-mmkv', () => ({
  existsMMKV: (id) => mockFiles.has(id),
  deleteMMKV: (id) => mockFiles.delete(id),
  createMMKV({ id, encryptionKey }) {
    if (!mockFiles.has(id) || mockFiles.get(id).encryptionKey !== encryptionKey) {
      const values = jest.requireActual('react-native-mmkv').createMMKV({ id });
      mockFiles.set(id, { encryptionKey, values });
    }
    return mockFiles.get(id).values;
  },
}));

const keychain = require('expo-secure-store');
const ACCOUNT = { contact: { address: 'Rua Augusta 1' } };

function startApp() {
  let shelves;
  jest.isolateModules(() => void (shelves = require('@/services/storage/shelves')));
  return shelves;
}

const readableWithoutKey = () =>
  [...mockFiles.values()]
    .filter(({ encryptionKey }) => !encryptionKey)
    .flatMap(({ values }) => values.getAllKeys().map((key) => values.getString(key)))
    .join();

beforeEach(() => mockFiles.clear());
afterEach(() => jest.restoreAllMocks());

test('the drafts of release 0.1.0 open, and its unencrypted file goes', () => {
  const released = require('react-native-mmkv').createMMKV({ id: 'cache' });
  const unsent = [{ clientId: 'c1', body: 'Gate 12', failure: { code: 'offline' } }];
  released.set('draft:chat1', '"I am near the desk"');
  released.set('unsent:chat1', JSON.stringify(unsent));
  released.set('account', JSON.stringify(ACCOUNT));
  expect(readableWithoutKey()).toContain('Rua Augusta');

  startApp();
  const { drafts, serverCopies } = startApp();
  expect(drafts.read('draft:chat1')).toBe('I am near the desk');
  expect(drafts.read('unsent:chat1')).toEqual(unsent);
  expect(serverCopies.read('account')).toBeUndefined();
  expect(mockFiles.has('cache')).toBe(false);
});

test("the owner's data is locked with keys that stay in this phone's keychain", async () => {
  await keychain.deleteItemAsync('server-copies-key');
  const stored = jest.spyOn(keychain, 'setItem');
  const { drafts, serverCopies } = startApp();
  serverCopies.write('account', ACCOUNT);
  drafts.write('draft:chat1', 'Rua Augusta 1');

  expect(readableWithoutKey()).not.toContain('Rua Augusta');
  const { encryptionKey } = mockFiles.get('server-copies');
  expect(Buffer.byteLength(encryptionKey)).toBe(32);
  expect(stored).toHaveBeenCalledWith('server-copies-key', encryptionKey, {
    keychainAccessible: 'this device only',
  });
  expect(startApp().serverCopies.read('account')).toEqual(ACCOUNT);
});

test('copies of another version are discarded, and drafts and preferences stay', () => {
  const before = startApp();
  before.serverCopies.write('account', ACCOUNT);
  before.drafts.write('draft:chat1', 'Hello');
  before.preferences.write('language', 'vi');
  before.preferences.write('copies-version', 0);

  const { serverCopies, drafts, preferences } = startApp();
  expect(serverCopies.read('account')).toBeUndefined();
  expect([drafts.read('draft:chat1'), preferences.read('language')]).toEqual(['Hello', 'vi']);
});

test('a run in which the keychain fails loses no draft and writes nothing readable', () => {
  startApp().drafts.write('draft:chat1', 'Hello');
  const locked = jest.spyOn(keychain, 'getItem').mockImplementation(() => {
    throw new Error('User interaction is not allowed');
  });
  startApp().serverCopies.write('account', ACCOUNT);
  expect(readableWithoutKey()).not.toContain('Rua Augusta');

  locked.mockRestore();
  expect(startApp().drafts.read('draft:chat1')).toBe('Hello');
});
