import type { FinderPage } from '@qr-tag/core/model';
import { html } from '../html';
import type { Html } from '../html';
import type { IconName } from '../icons';
import type { Words } from '../languages/en';
import { icon } from './parts';

// Calling codes are prefix-free: these have one or two digits, and all others have three.
const CALLING_CODE = /^\+(?:[17]|2[07]|3[0-469]|4[^2]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/** Groups digits for reading. Each country's own grouping would need more data than the page. */
export function groupedPhone(e164: string): string {
  const callingCode = CALLING_CODE.exec(e164)?.[0] ?? '';
  const groups = e164.slice(callingCode.length).match(/\d{4}(?=(?:\d{4})?$)|\d{1,3}/g) ?? [];
  return [callingCode, ...groups].join(' ');
}

function linkRow(picture: IconName, label: string, value: string, href: string): Html {
  return html`<li>
    <a href="${href}">
      ${icon(picture)}
      <span>${label} <bdi dir="ltr">${value}</bdi></span>
      ${icon('next')}
    </a>
  </li>`;
}

// An address may hold ? and &, which would otherwise add recipients or text to the mail.
const mailLink = (email: string): string =>
  `mailto:${encodeURIComponent(email).replace('%40', '@')}`;

export function contactList(words: Words, contact: FinderPage['contact']): Html | null {
  const { phone, email, whatsapp, address } = contact;
  if (!(phone || email || whatsapp || address)) return null;
  const rows = [
    phone && linkRow('call', words.call, groupedPhone(phone), `tel:${phone}`),
    email && linkRow('mail', words.email, email, mailLink(email)),
    whatsapp &&
      linkRow('wa', words.whatsapp, groupedPhone(whatsapp), `https://wa.me/${whatsapp.slice(1)}`),
    address &&
      html`<li>
        <div>
          ${icon('home')}
          <span><small>${words.address}</small><bdi class="typed">${address}</bdi></span>
        </div>
      </li>`,
  ];
  return html`<ul class="rows">
    ${rows}
  </ul>`;
}
