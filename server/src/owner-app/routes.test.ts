import Fastify from 'fastify';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { HEADERS_MARK, WORKER_FILE } from './offline';
import ownerAppRoutes from './routes';

const BUNDLE = 'entry-0123456789abcdef0123456789abcdef.js';
const parent = mkdtempSync(path.join(tmpdir(), 'owner-app-'));
const directory = path.join(parent, 'app');
mkdirSync(directory);
writeFileSync(path.join(parent, 'outside.txt'), 'private');
writeFileSync(path.join(directory, '.inputs.txt'), 'private');
writeFileSync(path.join(directory, 'index.html'), '<div id="root"></div>');
writeFileSync(path.join(directory, BUNDLE), 'start()');
writeFileSync(path.join(directory, `${BUNDLE}.br`), brotliCompressSync('start()'));
writeFileSync(path.join(directory, WORKER_FILE), `keep('${HEADERS_MARK}')`);
afterAll(() => rmSync(parent, { recursive: true }));

function get(url: string, { socialIssuer = null as string | null, encoding = 'gzip, br' } = {}) {
  return Fastify()
    .register(ownerAppRoutes, { publicUrl: 'https://tags.example.org', socialIssuer, directory })
    .inject({ url, headers: { 'accept-encoding': encoding } });
}

test.each(['/app', '/app/', '/app/verify', '/app/tags/42/edit?from=a.b'])(
  '%s is the page, never cached, framed or named as referrer',
  async (url) => {
    const { body, headers } = await get(url);
    expect(body).toBe('<div id="root"></div>');
    expect(headers).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'cache-control': 'public, max-age=0',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    });
    expect(headers.etag ?? headers['last-modified']).toBeUndefined();
  },
);

test('a hashed file is immutable, and compressed for a browser that accepts it', async () => {
  const { rawPayload, headers } = await get(`/app/${BUNDLE}`);
  expect(brotliDecompressSync(rawPayload).toString()).toBe('start()');
  expect(headers['content-encoding']).toBe('br');
  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  expect(headers.vary).toMatch(/accept-encoding/i);
  expect((await get(`/app/${BUNDLE}`, { encoding: 'identity' })).body).toBe('start()');
});

test.each([
  'gone.js',
  '.inputs.txt',
  '..%2Foutside.txt',
  'a%00.js',
  'index.html/a.js',
  `${'a'.repeat(5000)}.js`,
])('file %# is refused, not answered with the page', async (name) => {
  expect((await get(`/app/${name}`)).statusCode).toBeOneOf([400, 403, 404]);
});

test('the app may call other origins only when a sign-in provider is set', async () => {
  const connections = async (socialIssuer: string | null) => {
    const { headers } = await get('/app', { socialIssuer });
    return String(headers['content-security-policy']).match(/connect-src ([^;]*)/)![1];
  };
  expect(await connections(null)).toBe("'self' wss://tags.example.org");
  expect(await connections('http://localhost:9000/realm')).toBe(
    "'self' wss://tags.example.org http://localhost:9000 https:",
  );
});

test('the service worker changes with the policy of the page that it keeps', async () => {
  const script = async (socialIssuer: string | null) =>
    (await get(`/app/${WORKER_FILE}?language=vi`, { socialIssuer })).body;
  expect(await script(null)).toBe(await script(null));
  expect(await script(null)).not.toBe(await script('https://id.example.org'));
});
