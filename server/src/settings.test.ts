import { expect, test } from 'vitest';
import { readSettings } from './settings';

const PUBLIC = {
  PUBLIC_URL: 'https://Tags.Example.com/',
  SMTP_URL: 'smtps://mail.example.com',
  TRUST_PROXY: 'none',
};

test('with no settings the server keeps to this machine', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://localhost:3000',
    smtpUrl: null,
    trustedProxies: [],
  });
});

test('settings are read as people write them', () => {
  expect(
    readSettings({ ...PUBLIC, TRUST_PROXY: ' 127.0.0.1, 10.0.0.0/8 ', SIMULATED_PURCHASES: 'OFF' }),
  ).toMatchObject({
    publicUrl: 'https://tags.example.com',
    trustedProxies: ['127.0.0.1', '10.0.0.0/8'],
    simulatedPurchases: false,
  });
});

test.each([
  [{ ...PUBLIC, SMTP_URL: '' }, /^SMTP_URL is required/],
  [{ ...PUBLIC, TRUST_PROXY: '' }, /^TRUST_PROXY is required/],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must/],
  [{ TRUST_PROXY: '1' }, /^TRUST_PROXY must/],
  [{ PORT: 'eighty' }, /^PORT must/],
  [{ PUBLIC_URL: 'tags.example.com' }, /^PUBLIC_URL must be a URL/],
  [{ PUBLIC_URL: 'http://localhost/tags' }, /^PUBLIC_URL must have no path/],
  [{ DATABASE_URL: 'postgres://localhost/tags' }, /^SESSION_SECRET is required/],
  [{ SESSION_SECRET: 'short' }, /^SESSION_SECRET needs/],
  [{ OIDC_CLIENT_ID: 'app' }, /^Set both/],
  [
    { OIDC_ISSUER: 'http://id.example.com', OIDC_CLIENT_ID: 'app' },
    /^OIDC_ISSUER must start with https/,
  ],
  [{ OIDC_CLIENT_SECRET: 'secret' }, /^OIDC_CLIENT_SECRET needs/],
  [{ ALLOWED_EMAILS: 'example.com' }, /^ALLOWED_EMAILS must/],
  [{ ALLOWED_EMAILS: '*@example.com' }, /^ALLOWED_EMAILS must/],
  [{ ALLOWED_EMAILS: ',' }, /^ALLOWED_EMAILS must/],
  [{ SIMULATED_PURCHASES: 'no' }, /^SIMULATED_PURCHASES must/],
  [{ PORT: '0', SMTP_URL: 'mail' }, /^PORT must.*\nSMTP_URL must/],
])('%j is refused by name', (env, fault) => {
  expect(() => readSettings(env)).toThrow(fault);
});
