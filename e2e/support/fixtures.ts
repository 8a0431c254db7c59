import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { someAddress } from '../../server/test/support/clients';
import { startMailbox, type Mailbox } from '../../server/test/support/mailbox';
import { signInPage } from './sign-in';
import { startSite, type Owner, type Site } from './site';

export { expect };
export { expectAccessible } from './axe';
export { LAN_HOST } from './chromium';
export { decodeQr } from './qr';

/** `address` is what the server takes for the visitor's, such as 193.136.0.1 for Lisbon. */
type BrowserOptions = BrowserContextOptions & { address?: string };

interface Fixtures {
  /** Set with `test.use`. Either one gives each test a server of its own. */
  settings: Record<string, string> | undefined;
  hostName: string | undefined;
  /** The built server. A test may restart it, and must leave it running. */
  server: Site;
  /** A new account, as an API client: `createTag`, `editTag`, `buy`, `scans`, `say`, `get`… */
  owner: Owner;
  /** Signs `page`, or another page, in as `owner`. Call it once the test's tags exist. */
  openApp(target?: Page): Promise<Page>;
  /** `page`, signed in as `owner` before the test begins, on the empty tag list. */
  ownerPage: Page;
  /** A page in a separate browser, with cookies, storage and an address of its own. */
  newBrowser(options?: BrowserOptions): Promise<Page>;
  finderPage: Page;
  /** Fails the test on an uncaught error in any page of that browser. */
  watchForErrors(context: BrowserContext): void;
}

interface WorkerFixtures {
  mailbox: Mailbox;
  sharedServer: Site;
}

// Limits count by address, so one address for each browser keeps tests from using up each other's.
const from = (address = someAddress()) => ({ 'x-forwarded-for': address });

export const test = base.extend<Fixtures, WorkerFixtures>({
  mailbox: [
    async ({}, use) => {
      const mailbox = await startMailbox();
      await use(mailbox);
      await mailbox.stop();
    },
    { scope: 'worker' },
  ],
  sharedServer: [
    async ({ mailbox }, use) => {
      const site = await startSite(mailbox);
      await use(site);
      await site.dispose();
    },
    { scope: 'worker' },
  ],

  settings: [undefined, { option: true }],
  hostName: [undefined, { option: true }],
  async server({ sharedServer, mailbox, settings, hostName }, use, testInfo) {
    const ownServer = (settings || hostName) && (await startSite(mailbox, { settings, hostName }));
    const site = ownServer || sharedServer;
    await use(site);
    if (testInfo.status !== 'passed') await testInfo.attach('server', { body: site.output() });
    if (ownServer) await ownServer.dispose();
  },
  baseURL: ({ server }, use) => use(server.publicUrl),
  extraHTTPHeaders: ({}, use) => use(from()),

  async watchForErrors({}, use) {
    const errors: Error[] = [];
    await use((context) => context.on('weberror', (event) => errors.push(event.error())));
    expect(errors, 'uncaught errors in the browser').toEqual([]);
  },
  async context({ context, watchForErrors }, use) {
    watchForErrors(context);
    await use(context);
  },
  async newBrowser({ browser, watchForErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async ({ address, ...options } = {}) => {
      const extraHTTPHeaders = { ...from(address), ...options.extraHTTPHeaders };
      const context = await browser.newContext({ ...options, extraHTTPHeaders });
      contexts.push(context);
      watchForErrors(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  finderPage: async ({ newBrowser }, use) => use(await newBrowser()),

  owner: async ({ server }, use) => use(await server.signIn()),
  openApp: ({ page, server, mailbox, owner }, use) =>
    use(async (target = page) => {
      await signInPage(target, server, mailbox, owner.email);
      return target;
    }),
  ownerPage: async ({ openApp }, use) => use(await openApp()),
});
