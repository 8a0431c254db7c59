import { LABEL_SIZES } from '@qr-tag/core/labels';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PIXELS_PER_MM, printedPages } from '../../test/support/printing';
import { decodeQr, readQrCodes } from '../../../e2e/support/qr';
import { createLabelRenderer, MAX_PENDING_LABELS } from './renderer';

const shortCode = '7K2M9QXD';
const label = { url: `https://tags.example.org/t/${shortCode}`, shortCode };
const renderer = createLabelRenderer();
afterAll(() => renderer.close());

const inEverySize = (one) => ({
  labels: LABEL_SIZES.map((size) => ({ ...one, name: 'Blue suitcase', size })),
  ownerLanguage: 'en',
});

describe('the PNG', () => {
  test('holds the URL and nothing else, at error correction H', async () => {
    const codes = await readQrCodes(await renderer.png(label));
    expect(codes.map((code) => [code.text, JSON.parse(code.extra).ECLevel])).toEqual([
      [label.url, 'H'],
    ]);
  });

  test('prints the short code under the QR, and only there', async () => {
    const [ours, other] = await Promise.all([
      renderer.png(label),
      renderer.png({ ...label, shortCode: 'AAAAAAAA' }),
    ]);
    const [code] = await readQrCodes(ours);
    const difference = sharp(ours).composite([{ input: other, blend: 'difference' }]);
    const { info } = await sharp(await difference.toBuffer())
      .trim()
      .toBuffer({ resolveWithObject: true });
    expect(-info.trimOffsetTop!).toBeGreaterThan(code!.position.bottomLeft.y);
  });

  test('bare, is the square QR with a margin of four modules', async () => {
    const png = await renderer.png(label, { bare: true });
    const [code] = await readQrCodes(png);
    const { width, height } = await sharp(png).metadata();
    const modules = 17 + 4 * Number(JSON.parse(code!.extra).Version);
    const { info } = await sharp(png).trim().toBuffer({ resolveWithObject: true });
    expect(code!.text).toBe(label.url);
    expect(height).toBe(width);
    expect(info.width).toBe((width * modules) / (modules + 8));
    expect(-info.trimOffsetLeft!).toBe((width * 4) / (modules + 8));
  });

  test('declares the resolution at which it prints 54 by 86 mm', async () => {
    const { width, height, density } = await sharp(await renderer.png(label)).metadata();
    expect([width, height].map((pixels) => Math.round((pixels / density) * 25.4))).toEqual([
      54, 86,
    ]);
  });

  test('treats markup in the address as text', async () => {
    const url = `https://a.example/x&y<z>/t/${shortCode}`;
    expect(await decodeQr(await renderer.png({ url, shortCode }))).toBe(url);
  });
});

describe.each([
  ['https://tags.example.org', 'tags.example.org'],
  ['http://192.168.178.123:3000', 'http://192.168.178.123:3000'],
  [
    'https://lost-and-found.family-of-travellers.example',
    'lost-and-found.family-of-travellers.example',
    'de',
  ],
])('the PDF for %s', (origin, typedAddress, language?) => {
  const url = `${origin}/t/${shortCode}`;
  let pages, print;
  beforeAll(async () => {
    pages = await printedPages(await renderer.pdf(inEverySize({ url, shortCode, language })));
    [print] = pages;
  });

  test('is one page that fits both A4 and Letter', () => {
    expect(pages).toHaveLength(1);
    expect(print.width / PIXELS_PER_MM).toBeCloseTo(210, 0);
    expect(print.height / PIXELS_PER_MM).toBeLessThanOrEqual(279.4);
  });

  test('gives each of its four faces the code, the address and a request to scan', () => {
    expect(print.text.match(/7K2M 9QXD(?! ·)/g)).toHaveLength(4);
    expect(print.text.split(/\s+/).filter((word) => word === typedAddress)).toHaveLength(4);
    expect(print.text.match(/Scan (to message the owner|me)/g)).toHaveLength(4);
  });

  test('has three sizes that each decode when cut out, blurred and turned', async () => {
    const codes = (await readQrCodes(print.image)).filter(({ orientation }) => orientation === 0);
    const sides = [];
    for (const { position, extra } of codes) {
      const side = position.topRight.x - position.topLeft.x;
      const margin = Math.round((4 * side) / (17 + 4 * Number(JSON.parse(extra).Version)));
      const [left, top] = [position.topLeft.x - margin, position.topLeft.y - margin];
      const width = side + 2 * margin;
      sides.push(Math.round(width / PIXELS_PER_MM));
      const cut = await sharp(print.image).extract({ left, top, width, height: width }).toBuffer();
      for (const angle of [0, 17, 90, 205]) {
        const onDarkBag = sharp(cut).rotate(angle, { background: '#333333' });
        expect(await decodeQr(await onDarkBag.blur(1.3).toBuffer())).toBe(url);
      }
    }
    expect(sides.sort()).toEqual(language ? [22, 30, 42] : [22, 34, 46]);
  });
});

test('the same label gives the same bytes, also from another thread', async () => {
  const other = createLabelRenderer();
  const all = (from: typeof renderer) =>
    Promise.all([from.png(label), from.png(label, { bare: true }), from.pdf(inEverySize(label))]);
  await renderer.pdf(
    inEverySize({ url: 'https://other.example/t/ZZZZZZZZ', shortCode: 'ZZZZZZZZ' }),
  );
  const [first, second] = [await all(renderer), await all(other)];
  await other.close();
  expect(first.map((bytes, index) => bytes.equals(second[index]!))).toEqual([true, true, true]);
});

test('a full queue refuses at once with 503, and takes work again after it drains', async () => {
  const bare = () => renderer.png(label, { bare: true });
  const accepted = Array.from({ length: MAX_PENDING_LABELS }, bare);
  await expect(bare()).rejects.toMatchObject({ statusCode: 503 });
  await Promise.all(accepted);
  expect(await decodeQr(await bare())).toBe(label.url);
});

test('a label that cannot be drawn fails alone', async () => {
  await expect(renderer.png({ url: 'x'.repeat(5000), shortCode })).rejects.toThrow(/too big/);
  expect(await decodeQr(await renderer.png(label))).toBe(label.url);
});
