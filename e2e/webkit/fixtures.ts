import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from '../../server/test/support/ports';
import { test as base, expect } from '../support/fixtures';
import { openSession, type WebKit } from './webdriver';

export const test = base.extend<{ openWebKit(): Promise<WebKit> }, { display: string }>({
  // WebKitGTK cannot run without a screen. Xvfb picks a free one and prints its number.
  display: [
    async ({}, use) => {
      const screen = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
        stdio: ['ignore', 'pipe', 'ignore'],
      });
      const [number] = await once(screen.stdout, 'data');
      await use(`:${String(number).trim()}`);
      screen.kill();
    },
    { scope: 'worker' },
  ],

  async openWebKit({ display }, use) {
    const stops: (() => unknown)[] = [];
    // A driver serves one browser at a time.
    await use(async () => {
      const port = await freePort();
      const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
        env: { ...process.env, DISPLAY: display, GDK_BACKEND: 'x11', LC_ALL: 'C.UTF-8' },
        stdio: 'ignore',
      });
      stops.push(() => driver.kill());
      const url = `http://127.0.0.1:${port}`;
      await expect(() => fetch(`${url}/status`)).toPass();
      const browser = await openSession(url);
      stops.push(browser.close);
      return browser;
    });
    for (const stop of stops.reverse()) await Promise.allSettled([stop()]);
  },
});
