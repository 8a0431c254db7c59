import { expect, test } from 'vitest';
import { createTranslator } from './translator';

const { say, knows } = createTranslator<string>({
  en: { scanned: '%{name} was scanned in %{city}', nowhere: 'an unknown city' },
  de: { scanned: '%{name} wurde in %{city} gescannt', nowhere: 'einer unbekannten Stadt' },
  ru: { tags: { one: '%{count} бирка', few: '%{count} бирки', many: '%{count} бирок' } },
  fr: { tags: { one: '%{count} étiquette', other: '%{count} étiquettes' } },
});

test("plurals follow each language's rules", () => {
  const russian = [1, 3, 11, 21].map((count) => say('ru', 'tags', { count }));
  expect(russian).toEqual(['1 бирка', '3 бирки', '11 бирок', '21 бирка']);
  const french = [0, 2, 1e6].map((count) => say('fr', 'tags', { count }));
  expect(french).toEqual(['0 étiquette', '2 étiquettes', '1000000 étiquettes']);
});

test('a phrase inside another is worded in the same language', () => {
  const scanned = { key: 'scanned', values: { name: 'Koffer', city: { key: 'nowhere' } } };
  expect(say('de', scanned)).toBe('Koffer wurde in einer unbekannten Stadt gescannt');
});

test.each(['%{city}', '{{city}}', "$& $' $1", '_#$#_'])('the name %s stays as typed', (name) => {
  expect(say('en', 'scanned', { name, city: 'Porto' })).toBe(`${name} was scanned in Porto`);
});

test('a key from a newer server is not known', () => {
  expect([knows('scanned'), knows('teleported')]).toEqual([true, false]);
});
