import { LANGUAGE_CODES } from '@qr-tag/core/languages';
import { expect, test } from 'vitest';
import { textComplaint, waitText } from './complaints';
import { WORDS } from './languages';

const { en } = WORDS;

const textsOf = (table, prefix = '') =>
  Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : textsOf(value, `${key}.`),
  );

test('English has the fixed wordings', () => {
  expect(en).toMatchObject({
    messageOwner: 'Message the owner',
    inactive: 'This tag is no longer active.',
    ended: 'This conversation has ended',
    offline: 'Offline, try again',
    reconnecting: 'Reconnecting…',
  });
});

test.each(LANGUAGE_CODES.slice(1))('%s translates every text and keeps its slot', (language) => {
  const words = new Map(textsOf(WORDS[language]));
  for (const [key, english] of textsOf(en)) {
    expect(words.get(key).includes('%{n}'), key).toBe(english.includes('%{n}'));
    // A single word, such as Hotel, is often the same.
    if (/\w \w/.test(english)) expect(words.get(key), key).not.toBe(english);
  }
});

test.each([
  [41_200, '42 s'],
  [91_000, '2 min'],
  [5_401_000, '2 h'],
])('a wait of %i ms is rounded up to %s', (milliseconds, wait) => {
  expect(waitText(en, milliseconds)).toBe(`Try again in ${wait}.`);
});

test('a text that cannot be sent gets the cause', () => {
  const causeOf = (typed) => textComplaint(en, typed, 1000, en.empty)?.text;
  expect(causeOf('😀'.repeat(1000))).toBeUndefined();
  expect(causeOf('😀'.repeat(1001))).toBe('Use at most 1000 characters.');
  expect(causeOf(' \u200b ')).toBe(en.empty);
  expect(causeOf('a\u0000')).toBe(en.badCharacters);
});
