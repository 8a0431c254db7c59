import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import { findOnPath } from '../../bench/on-path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export const HOW_TO_GET_CHROMIUM = `The browser tests need Chromium or Chrome. Do one of these:
  sudo apt-get install chromium
  npx playwright install chromium
  export CHROMIUM_PATH=/path/to/chrome`;

/** From the setting, else from PATH, else the one that Playwright downloaded. */
export function findChromium(): string | undefined {
  const { CHROMIUM_PATH } = process.env;
  if (CHROMIUM_PATH) return CHROMIUM_PATH;
  return [...COMMANDS.map(findOnPath), chromium.executablePath()].find(
    (file) => file && existsSync(file),
  );
}

/** Reached over plain HTTP, this is no secure context, just like an address on a LAN. */
export const LAN_HOST = 'tags.test';

const UNWANTED_FEATURES = [
  // Each window would draw its address bar's two popups, which takes a second of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, of which these change how a page loads or closes.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'PaintHolding',
];

export const CHROMIUM_ARGUMENTS = [
  // Names under .test and .example lead to this machine, and no other name leads anywhere.
  '--host-resolver-rules=MAP *.test 127.0.0.1, MAP *.example 127.0.0.1, MAP * ~NOTFOUND, ' +
    'EXCLUDE localhost, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--disable-gpu',
  `--disable-features=${UNWANTED_FEATURES.join()}`,
];
