import { randomBytes } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkBudget } from '../budget';
import { assembler } from './assemble';
import { html } from './html';
import { LANGUAGE_CODES, perLanguage } from './languages';

const manifest = { style: 'p{margin:0}', scripts: perLanguage((language) => `${language}.js`) };
const assemble = assembler(manifest);

test('the joined gzip stream unpacks to the plain page, for short and long pages', () => {
  const check = (language, text, repeats, visit) => {
    const content = { title: text, screen: html`<main>${text.repeat(repeats)}</main>`, visit };
    expect(gunzipSync(assemble(language, content, true)).toString()).toBe(
      assemble(language, content, false).toString(),
    );
  };
  const property = fc.property(
    fc.constantFrom(...LANGUAGE_CODES),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(0, 1, 100, 300, 20_000),
    fc.constantFrom(null, { code: '7K2M9QXD' }),
    check,
  );
  fc.assert(property, { seed: 1 });
});

test('the data for the script cannot end its element', () => {
  const visit = { page: { name: '</script><!--<script>' } };
  const page = assemble('en', { title: '', screen: html``, visit }, false).toString();
  const [, data] = /<script id="visit"[^>]*>([^<]*)<\/script>/.exec(page);
  expect(JSON.parse(data)).toEqual(visit);
});

test('the budget refuses a large page, and a large script in any one language', () => {
  const small = perLanguage(() => 1000);
  const style = randomBytes(10_000).toString('hex');
  expect(checkBudget(manifest, small).page).toBeLessThan(10_000);
  expect(() => checkBudget({ ...manifest, style }, small)).toThrow('"page" budget');
  expect(() => checkBudget(manifest, { ...small, ar: 19_000 })).toThrow('"ar" takes');
});
