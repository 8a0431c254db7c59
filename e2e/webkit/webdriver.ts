/** The few W3C WebDriver commands that these tests need. Debian's WebKit speaks nothing else. */
import { expect } from '@playwright/test';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';

async function command(method: string, url: string, body?: object) {
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok)
    throw new Error(`WebKit: ${value.error}: ${value.message} ${JSON.stringify(body)}`);
  return value;
}

/** A browser with cookies and storage of its own. Looking for an element waits for it. */
export async function openSession(driverUrl: string) {
  const { sessionId } = await command('POST', `${driverUrl}/session`, {
    capabilities: {
      alwaysMatch: { timeouts: { implicit: 20_000 }, proxy: { proxyType: 'direct' } },
    },
  });
  const session = `${driverUrl}/session/${sessionId}`;
  const post = (path: string, body = {}) => command('POST', `${session}/${path}`, body);
  const find = (selector: string) => post('element', { using: 'css selector', value: selector });
  const act = async (selector: string, action: string, body = {}) =>
    post(`element/${(await find(selector))[ELEMENT]}/${action}`, body);
  const evaluate = (script: (...args) => unknown, ...args: unknown[]) =>
    post('execute/sync', { script: `return (${script})(...arguments)`, args });
  await post('window/rect', { width: 390, height: 700 });

  return {
    evaluate,
    goto: (url: string) => post('url', { url }),
    reload: () => post('refresh'),
    click: (selector: string) => act(selector, 'click'),
    type: (selector: string, text: string) => act(selector, 'value', { text }),
    /** An assertion on the texts of all matching elements, tried until it holds. */
    expectTexts: (selector: string) =>
      expect.poll(() =>
        evaluate((css) => [...document.querySelectorAll(css)].map((it) => it.innerText), selector),
      ),
    close: () => command('DELETE', session),
  };
}

export type WebKit = Awaited<ReturnType<typeof openSession>>;
