import { randomBytes } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { LANGUAGE_CODES, perLanguage } from '@qr-tag/core/languages';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkBudget } from '../budget';
import { assembler } from './assemble';
import { html } from './html';

const manifest = { style: 'p{margin:0}', scripts: perLanguage((language) => `${language}.js`) };
const assemble = assembler(manifest);

test('the joined gzip stream unpacks to the plain page, for short and long pages', () => {
  const check = (language, text, repeats, kind) => {
    const content = { title: text, screen: html`<main>${text.repeat(repeats)}</main>`, kind };
    expect(gunzipSync(assemble(language, content, true)).toString()).toBe(
      assemble(language, content, false).toString(),
    );
  };
  const property = fc.property(
    fc.constantFrom(...LANGUAGE_CODES),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(0, 1, 100, 300, 20_000),
    fc.constantFrom('scripted', 'codeForm', 'notice'),
    check,
  );
  fc.assert(property, { seed: 1 });
});

test('the data for the script cannot end its element', () => {
  const scene = { page: { name: '</script><!--<script>' } };
  const page = assemble(
    'en',
    { kind: 'scripted', title: '', screen: html``, scene },
    false,
  ).toString();
  const [, data] = /<script id="scene"[^>]*>([^<]*)<\/script>/.exec(page);
  expect(JSON.parse(data)).toEqual(scene);
});

test('the budget refuses a large page, and a large script in any one language', () => {
  const small = perLanguage(() => 1000);
  const style = randomBytes(10_000).toString('hex');
  expect(checkBudget(manifest, small).page).toBeLessThan(10_000);
  expect(() => checkBudget({ ...manifest, style }, small)).toThrow('"page" budget');
  expect(() => checkBudget(manifest, { ...small, ar: 19_000 })).toThrow('"ar" takes');
});
