import { expect, test } from 'vitest';
import { readShortCode, shortCodeFrom } from './short-code';

test.each(['7K2M 90X1', '7k2m-90x1', ' 7K2M–9OXI\n', '7k2m 9oxl', '７Ｋ２Ｍ９０Ｘ１'])(
  '%j is read as the code on the label',
  (typed) => {
    expect(readShortCode(typed)).toBe('7K2M90X1');
  },
);

test.each(['', '7K2M90X', '7K2M90X11', '7K2M90XU', '7K2M90X/'])('%j is no code', (typed) => {
  expect(readShortCode(typed)).toBeNull();
});

test('random bytes spread evenly over Crockford base32', () => {
  const all = shortCodeFrom(Uint8Array.from({ length: 256 }, (_, byte) => byte));
  expect(all).toBe('0123456789ABCDEFGHJKMNPQRSTVWXYZ'.repeat(8));
});
