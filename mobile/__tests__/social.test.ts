import { openAuthSessionAsync } from 'expo-web-browser';
import { redirectSystemPath } from '@/app/+native-intent';
import { askProvider } from '@/services/social/openid';

// The browser sheet, the app's own address and hashing are all native.
jest.mock('expo-web-browser');
jest.mock('expo-linking', () => ({ createURL: (path, { scheme }) => `${scheme}://${path}` }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => jest.requireActual('node:crypto').getRandomValues(bytes),
  digestStringAsync: async (_, text) =>
    jest.requireActual('node:crypto').hash('sha256', text, 'base64'),
}));

const START = {
  nonce: 'once',
  authorizationEndpoint: 'https://id.example.com/auth',
  tokenEndpoint: null,
  phoneRedirectUri: 'https://tags.example.com/auth/social/phone',
};

function sheetEndsWith(answer: (asked: URLSearchParams) => string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (page, returnUri) => ({
    type: 'success',
    url: `${returnUri}?${answer(new URL(page).searchParams)}`,
  }));
}

test('the provider is given the server’s address, and the sheet waits for the app’s', async () => {
  sheetEndsWith((asked) => `code=granted&state=${asked.get('state')}`);
  expect(await askProvider('tags', START)).toMatchObject({
    code: 'granted',
    redirectUri: START.phoneRedirectUri,
  });
  const [page, returnUri] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  expect(new URL(page).searchParams.get('redirect_uri')).toBe(START.phoneRedirectUri);
  expect(returnUri).toBe('qrluggagetag://sign-in');
});

test('an answer to some other request is refused', async () => {
  sheetEndsWith(() => 'code=granted&state=other');
  await expect(askProvider('tags', START)).rejects.toMatchObject({ code: 'state_mismatch' });
});

test('the router ignores the provider’s answer, and follows a mailed link', () => {
  const follow = (path) => redirectSystemPath({ path, initial: false });
  expect(follow('qrluggagetag://sign-in?code=granted')).toBeNull();
  expect(follow('qrluggagetag://verify?token=a')).toBe('qrluggagetag://verify?token=a');
});
