import { findOnPath } from '../../bench/on-path';

export const hasWebKit = ['WebKitWebDriver', 'Xvfb'].every(findOnPath);

export const WEBKIT_IS_ABSENT = `WebKit is not installed, so the finder's page ran in Chromium alone.
On Debian: sudo apt-get install webkit2gtk-driver xvfb`;
