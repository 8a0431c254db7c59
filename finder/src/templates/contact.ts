import { CHANNELS } from '@qr-tag/core/model';
import type { Channel, FinderPage } from '@qr-tag/core/model';
import { html } from '../html';
import type { Html } from '../html';
import type { Words } from '../languages';
import { icon } from './parts';

/** Numbers arrive grouped for reading. */
const digitsOf = (number: string): string => number.replace(/\D/g, '');

const LINKS: Record<Channel, ((value: string) => string) | null> = {
  phone: (number) => `tel:+${digitsOf(number)}`,
  // An address may hold ? and &, which would otherwise add recipients or text to the mail.
  email: (address) => `mailto:${encodeURIComponent(address).replace('%40', '@')}`,
  whatsapp: (number) => `https://wa.me/${digitsOf(number)}`,
  address: null,
};

function contactRow(words: Words, channel: Channel, value: string): Html {
  const label = words.channels[channel];
  const href = LINKS[channel]?.(value);
  return href
    ? html`<a href="${href}">
        ${icon(channel)}
        <span>${label} <bdi dir="ltr">${value}</bdi></span>
        ${icon('next')}
      </a>`
    : html`<div>
        ${icon(channel)}
        <span><small>${label}</small><bdi class="typed">${value}</bdi></span>
      </div>`;
}

export function contactList(words: Words, contact: FinderPage['contact']): Html | null {
  const rows = CHANNELS.map((channel) => {
    const value = contact[channel];
    return value && html`<li>${contactRow(words, channel, value)}</li>`;
  });
  if (!rows.some(Boolean)) return null;
  return html`<ul class="rows">
    ${rows}
  </ul>`;
}
