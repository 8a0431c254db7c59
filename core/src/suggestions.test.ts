import { expect, test } from 'vitest';
import { check } from './fields';
import { LANGUAGE_CODES } from './languages';
import { newTagSchema } from './schemas';
import { SUGGESTED_TYPES, suggestedMessage, suggestedName, translatedPage } from './suggestions';

const pageOf = (name, message) => ({ name, lost: { message, reward: 'Keys' }, contact: {} });
const suggested = (suggestion, language) =>
  pageOf(suggestedName(suggestion, language), suggestedMessage(suggestion, language));

test.each(LANGUAGE_CODES)('a suggestion saved in %s is read in every language', (ownerReads) => {
  for (const suggestion of Object.keys(SUGGESTED_TYPES)) {
    const { name, lost } = suggested(suggestion, ownerReads);
    const { value: saved } = check(newTagSchema, { name, lostMessage: lost.message });
    for (const finderReads of LANGUAGE_CODES) {
      expect(translatedPage(pageOf(saved.name, saved.lostMessage), finderReads)).toEqual(
        suggested(suggestion, finderReads),
      );
    }
  }
});

test('a suggestion that the first release stored is translated', () => {
  const stored = pageOf(
    'Pet collar',
    'My pet is lost. Please keep them safe and message me right away.',
  );
  expect(translatedPage(stored, 'ja')).toEqual(
    pageOf('ペットの首輪', 'ペットが迷子になっています。保護して、すぐにご連絡ください。'),
  );
});

test.each(['keys', 'Keys 2', 'constructor', ''])('"%s" was typed, and stays as it is', (typed) => {
  expect(translatedPage(pageOf(typed, typed), 'de')).toEqual(pageOf(typed, typed));
});
