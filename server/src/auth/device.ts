import type { Device } from '@qr-tag/core/account';
import Bowser from 'bowser';

const KNOWN_BROWSERS = Object.values(Bowser.BROWSER_MAP);
/** Real agents are shorter, and some of the library's patterns are slow on long text. */
const LONGEST_AGENT = 300;

/** Only names from fixed lists come out, so a device cannot put its own words before the owner. */
export function deviceOf(userAgent = ''): Device {
  // These are the network libraries that React Native uses on each system.
  if (userAgent.includes('CFNetwork/')) return { kind: 'app', system: 'iOS', browser: null };
  if (userAgent.startsWith('okhttp/')) return { kind: 'app', system: 'Android', browser: null };
  // The library refuses empty text.
  const { os, browser } = Bowser.parse(userAgent.slice(0, LONGEST_AGENT) || '-');
  return os.name && browser.name && KNOWN_BROWSERS.includes(browser.name)
    ? { kind: 'browser', system: os.name, browser: browser.name }
    : { kind: 'unknown', system: null, browser: null };
}
