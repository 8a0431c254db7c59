import { expect, test } from 'vitest';
import { WORDS } from '../languages';
import { contactList } from './contact';

const { en } = WORDS;

const linksOf = (contact) =>
  [...contactList(en, contact).markup.matchAll(/<a href="([^"]*)"/g)].map(([, href]) => href);

test('links to a call, a mail and WhatsApp, and not to the address', () => {
  const contact = {
    phone: '+351 912 345 678',
    email: 'me@example.com',
    whatsapp: '+1 415 555 2671',
    address: 'Rua Augusta 1',
  };
  expect(linksOf(contact)).toEqual([
    'tel:+351912345678',
    'mailto:me@example.com',
    'https://wa.me/14155552671',
  ]);
});

test('an email address cannot add fields to the mail', () => {
  expect(linksOf({ email: 'a?bcc=b&x#@example.com' })).toEqual([
    'mailto:a%3Fbcc%3Db%26x%23@example.com',
  ]);
});

test('with nothing to show there is no list to hint at it', () => {
  expect(contactList(en, {})).toBeNull();
});
