import { LANGUAGE_CODES } from '@qr-tag/core/languages';
import { SHARED_TEXTS } from '@qr-tag/core/locales/all';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fontsFor } from './fonts';
import { directionOf, outlineOf, printable, runsOf, widthOf } from './runs';
import { sheetPages } from './sheet';
import { paragraph } from './typesetting';

const kept = (text) => printable(text, fontsFor(text, 'bold'));
const runs = (text) => runsOf(text, fontsFor(text, 'bold'), directionOf(text));

test.each([
  'Käthes größter Koffer',
  'Valise d’Éloïse, niño & maçã',
  'Чемодан Алёны № 2',
  'Vali của Nguyễn Đức',
  '青いスーツケース（大）',
  '蓝色行李箱，钥匙',
  '파란 여행 가방',
  'حَقيبة سارة ٢',
])('%s is printed whole', (name) => expect(kept(name)).toBe(name));

test.each(LANGUAGE_CODES)('every word on a sheet can be drawn in %s', (language) => {
  const { call, sheet } = SHARED_TEXTS[language].household;
  const texts = Object.values({ ...call, ...sheet }).map((text) => text.replace(/\s/g, ' '));
  expect(texts).toHaveLength(7);
  expect(texts.map(kept)).toEqual(texts);
});

test.each([
  ['Keys 🔑 of 👨‍👩‍👧 us', 'Keys of us'],
  ['กุญแจ Keys', 'Keys'],
  ['🐶', ''],
  ['𝓑𝓪𝓰 1️⃣', 'Bag 1'],
  ['ｶﾊﾞﾝ', 'カバン'],
])('%s is printed as "%s", with no boxes', (name, printed) => expect(kept(name)).toBe(printed));

test('Arabic runs from the right, around Latin words, brackets and numbers', () => {
  expect(runs('حقيبة (Sam) ١٢').map(({ text, direction }) => [text, direction])).toEqual([
    ['١٢', 'ltr'],
    [' (', 'ltr'],
    ['Sam', 'ltr'],
    [') ', 'ltr'],
    ['حقيبة', 'rtl'],
  ]);
});

test('Arabic letters join, and the first is drawn at the right', () => {
  const outline = (run) => outlineOf({ ...run, x: 0, y: 0, size: 1000 });
  // Unicode also has each joined form as a character: here the final, medial and initial ones.
  const joinedByHand = { text: '\uFEDE\uFEE4\uFECB', font: 'arabic', direction: 'ltr' };
  expect(outline(runs('عمل')[0])).toBe(outline(joinedByHand));
});

test('characters that Chinese and Japanese share follow the kana beside them', () => {
  expect(['写真', '写真の箱'].map((text) => runs(text)[0].font)).toEqual(['chinese', 'japanese']);
});

const anyName = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'W iЖ箱の가ش١(﷽ế'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
  maxLength: 60,
  size: 'max',
});

test('any name stays within its column and loses nothing that can be drawn', () => {
  const letters = (text) => text.replace(/\s/g, '').length;
  const holds = (name) => {
    const { height, shapes } = paragraph(name, { size: 3.6, weight: 'bold' }, 38);
    const set = shapes.flatMap((line) => line.shapes.map((run) => ({ ...run, x: line.x + run.x })));
    expect(height).toBeLessThan(45);
    expect(set.filter((run) => run.x < -0.01 || run.x + widthOf(run) * run.size > 38.01)).toEqual(
      [],
    );
    expect(letters(set.map(({ text }) => text).join(''))).toBe(letters(kept(name)));
  };
  fc.assert(fc.property(anyName, holds), { seed: 16, numRuns: 30 });
});

test('nine tags with up to six suitcases fit two pages', () => {
  const labels = Array.from({ length: 9 }, (_, index) => ({
    name: 'Blue suitcase',
    size: index < 6 ? 'luggage' : 'sticker',
    shortCode: '7K2M9QXD',
    url: 'https://tags.example.org/t/7K2M9QXD',
  }));
  expect(sheetPages({ labels, ownerLanguage: 'en' })).toHaveLength(2);
});
