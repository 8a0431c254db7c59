import { MINUTE } from '@qr-tag/core/limits';
import { WORDS } from '@qr-tag/finder/languages';
import { expect, test } from 'vitest';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const PAGE = { accept: 'text/html,*/*;q=0.8' };
const { inactive, served } = WORDS.en;

async function follow(browser, path) {
  const answer = await browser.get(path);
  return answer.headers.location ? follow(browser, answer.headers.location) : { ...answer, path };
}

test('an address with a slip around its code leads to the tag, and counts a scan', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const forms = [
    ...[
      '/t/CODE.',
      '/t/CODE)',
      '/t/(CODE),',
      '/t/CODE&utm=1',
      '/t/CODE%E3%80%82',
      '/t/CODE%',
      '/t/CODE/',
    ],
    ...['/T/CODE', '/CODE', '/CODE.', '//t/CODE', '/t//CODE', '/t/CODE/nonsense', '/t/CODE%20'],
    ...['/?code=CODE.', '/?code=https://tags.example/T/CODE?utm=1', '/?code=CODE&lang=de'],
  ];
  for (const form of forms) {
    const address = form.replace('CODE', tag.shortCode.toLowerCase());
    const { status, path, text } = await follow(server.finder(tag, PAGE), address);
    expect([status, path.split('?')[0]], form).toEqual([200, `/t/${tag.shortCode}`]);
    expect(text).toContain('Blue suitcase');
  }
  expect(await owner.scans(tag.id)).toHaveLength(forms.length);
});

test('an address with a slip around the chat leads to the chat', async () => {
  const { tag } = await server.ownerWithTag();
  const browser = server.finder(tag, PAGE);
  for (const form of ['/t/CODE/chat/', '/T/CODE/CHAT', '/t/CODE/chat.', '/t/CODE/messages']) {
    const { path } = await follow(browser, form.replace('CODE', tag.shortCode));
    expect(path, form).toBe(`/t/${tag.shortCode}/chat`);
  }
});

test.each([
  ['/t/7K2M9QX', served.slip],
  ['/t/7K2M9QX/chat', served.slip],
  ['/t/', served.slip],
  ['/t/%zz', served.slip],
  [`/t/${'7'.repeat(120)}`, served.slip],
  ['/t/00000000', inactive],
  ['/nothing/here', served.wrongAddress],
  ['/tags', served.wrongAddress],
])('a browser at %s is told why there is no tag, and gets the code form', async (path, heading) => {
  const { status, text, headers } = await server.stranger(PAGE).get(path);
  expect(status).toBeGreaterThanOrEqual(400);
  expect(/<h1.*?<\/h1>/s.exec(text)?.[0]).toContain(heading);
  expect(text).toMatch(/name="?code/);
  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
});

test('a program at a wrong address still gets JSON', async () => {
  const answers = [
    await server.stranger().get('/sessions'),
    await server.stranger({ accept: '*/*' }).get('/nothing/here'),
  ];
  for (const { body } of answers) expect(body.error.code).toBe('not_found');
});

test('the page’s own links count no scan, however late, while a typed code does', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const browser = server.finder(tag, PAGE);
  const withoutCookies = server.stranger({ ...PAGE, 'sec-fetch-site': 'same-origin' });
  await browser.scan();
  await server.advance(11 * MINUTE);
  for (const query of ['?lang=de', '?back']) {
    for (const each of [browser, withoutCookies]) await each.get(`/t/${tag.shortCode}${query}`);
  }
  expect(await owner.scans(tag.id)).toHaveLength(1);
  await follow(browser, `/?code=${tag.shortCode}&lang=de`);
  expect(await owner.scans(tag.id)).toHaveLength(2);
});
