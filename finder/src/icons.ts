import {
  mdiAlert,
  mdiChevronLeft,
  mdiChevronRight,
  mdiClockOutline,
  mdiCloudOffOutline,
  mdiEmail,
  mdiHandBackRight,
  mdiHandHeart,
  mdiHome,
  mdiMapMarker,
  mdiMessageText,
  mdiOfficeBuilding,
  mdiPhone,
  mdiSend,
  mdiTagHeart,
  mdiTagOutline,
} from '@mdi/js';
import { html } from './html';
import type { Html } from './html';

/** Drawn as lines, these two take a tenth of the bytes of the library's filled shapes. */
const OUTLINES = {
  globe: 'M3 12a9 9 0 0 0 18 0A9 9 0 0 0 3 12M4 9h16M4 15h16M12 3q-7 9 0 18q7-9 0-18',
  whatsapp: 'M3 21l1.2-4.5a9 9 0 1 1 3.3 3.3zM9 8q1 6 7 7',
};

/** Every page with a script carries these, so the script needs no drawings of its own. */
const TAG_AND_CHAT = {
  thanks: mdiHandHeart,
  alert: mdiAlert,
  phone: mdiPhone,
  whatsapp: OUTLINES.whatsapp,
  address: mdiHome,
  withMe: mdiHandBackRight,
  handedIn: mdiOfficeBuilding,
  leftThere: mdiMapMarker,
  next: mdiChevronRight,
  back: mdiChevronLeft,
  send: mdiSend,
};
const EVERYWHERE = {
  mark: mdiTagHeart,
  chat: mdiMessageText,
  email: mdiEmail,
  globe: OUTLINES.globe,
};
const NOTICES = { label: mdiTagOutline, clock: mdiClockOutline, cloud: mdiCloudOffOutline };

export type IconName = keyof (typeof TAG_AND_CHAT & typeof EVERYWHERE & typeof NOTICES);

/** Hundredths of a pixel do not show, and they are a quarter of a drawing's compressed size. */
const toTenths = (path: string): string =>
  path.replace(/\d+\.\d+/g, (number) => String(Math.round(Number(number) * 10) / 10));

function drawing([name, path]: [string, string]): Html {
  const line = name in OUTLINES && html`fill="none" stroke="currentColor" stroke-width="1.8"`;
  return html`<path ${line} id="i-${name}" d="${toTenths(path)}" />`;
}

export function iconSheet(scripted: boolean): Html {
  const drawings = Object.entries({ ...EVERYWHERE, ...(scripted ? TAG_AND_CHAT : NOTICES) });
  return html`<svg display="none">${drawings.map(drawing)}</svg>`;
}
