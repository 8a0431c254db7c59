import { expect, test } from 'vitest';
import { checkFirstLoad } from './app-files';

const hashed = (source: string, extension = 'js') => `${source}-${'0f'.repeat(16)}.${extension}`;

const withScriptOf = (bytes: number) => ({
  [`js/${hashed('entry')}`]: bytes,
  [hashed('sheet-library')]: 200_000,
  [hashed('vi')]: 10_000,
  [hashed('ru')]: 10_000,
  [hashed('latin', 'woff2')]: 40_000,
  [hashed('latin-ext', 'woff2')]: 30_000,
  [hashed('cyrillic', 'woff2')]: 20_000,
});

test('the budget counts the script, one language and its letters', () => {
  expect(() => checkFirstLoad(withScriptOf(580_000))).not.toThrow();
  expect(() => checkFirstLoad(withScriptOf(580_001))).toThrow('in "ru" it takes 650001');
});
