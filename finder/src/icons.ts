import {
  mdiAlert,
  mdiChevronLeft,
  mdiChevronRight,
  mdiClockOutline,
  mdiCloudOffOutline,
  mdiEmail,
  mdiHome,
  mdiMessageText,
  mdiPhone,
  mdiSend,
  mdiTagOutline,
  mdiWeb,
  mdiWhatsapp,
} from '@mdi/js';
import { html } from './html';
import type { Html } from './html';

/** Every page with a script carries these, so the script needs no drawings of its own. */
const TAG_AND_CHAT = {
  alert: mdiAlert,
  chat: mdiMessageText,
  call: mdiPhone,
  mail: mdiEmail,
  wa: mdiWhatsapp,
  home: mdiHome,
  next: mdiChevronRight,
  back: mdiChevronLeft,
};
const EVERYWHERE = { send: mdiSend, label: mdiTagOutline, globe: mdiWeb };
const NOTICES = { clock: mdiClockOutline, cloud: mdiCloudOffOutline };

export type IconName = keyof (typeof TAG_AND_CHAT & typeof EVERYWHERE & typeof NOTICES);

export function iconSheet(scripted: boolean): Html {
  const drawings = Object.entries({ ...EVERYWHERE, ...(scripted ? TAG_AND_CHAT : NOTICES) });
  return html`<svg display="none">
    ${drawings.map(([name, path]) => html`<path id="i-${name}" d="${path}" />`)}
  </svg>`;
}
