import { expect, test } from 'vitest';
import { LANGUAGE_CODES, LANGUAGES } from './languages';
import { en } from './languages/en';
import { draftProblem, failureText } from './problems';

const flat = ({ quickReplies, ...words }) => ({ ...words, ...quickReplies });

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
  const words = flat(LANGUAGES[language].words);
  const sharedWithEnglish = ['email', 'whatsapp', 'message', 'seconds', 'minutes', 'hours'];
  for (const [key, english] of Object.entries(flat(en))) {
    expect(words[key].includes('{n}'), key).toBe(english.includes('{n}'));
    if (!sharedWithEnglish.includes(key)) expect(words[key], key).not.toBe(english);
  }
});

test.each([
  [42, '42 s'],
  [91, '2 min'],
  [5401, '2 h'],
])('a wait of %i seconds is rounded up to %s', (retryAfter, wait) => {
  expect(failureText(en, { code: 'rate_limited', retryAfter }, 'tooManyMessages')).toBe(
    `Too many messages. Try again in ${wait}.`,
  );
});

test('a draft that cannot be sent gets the cause', () => {
  expect(draftProblem(en, '😀'.repeat(1000))).toBeNull();
  expect(draftProblem(en, '😀'.repeat(1001))).toBe('Use at most 1000 characters.');
  expect(draftProblem(en, ' \u200b ')).toBe(en.empty);
  expect(draftProblem(en, 'a\u0000')).toBe(en.badCharacters);
});
