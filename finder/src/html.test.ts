import fc from 'fast-check';
import { expect, test } from 'vitest';
import { html } from './html';

test('no text can open an element, leave an attribute or start an entity', () => {
  const text = fc.string({ unit: fc.constantFrom(...'<>&"\'/= a;#') });
  const check = (typed) => {
    const [, attribute, content] = /^<p title="([^"'<>]*)">([^"'<>]*)<\/p>$/.exec(
      html`<p title="${typed}">${typed}</p>`.markup,
    );
    expect(attribute).toBe(content);
    expect(content.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(typed);
  };
  fc.assert(fc.property(text, check), { seed: 1 });
});

test('nests its own markup, and nothing that only looks like it', () => {
  expect(html`<p>${[html`<b>${'<'}</b>`, '<i>']}</p>`.markup).toBe(
    '<p><b>&#60;</b>&#60;i&#62;</p>',
  );
  expect(html`${{ markup: '<i>' }}`.markup).not.toContain('<i>');
});

test('leaves out absent parts but not zero', () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
});

test('drops the indentation of the source and keeps that of a value', () => {
  const { markup } = html`<ul>
    <li>${'a\n  b'}</li>
  </ul>`;
  expect(markup).toBe('<ul><li>a\n  b</li></ul>');
});

test('keeps apart attributes that are values on lines of their own', () => {
  // prettier-ignore
  const { markup } = html`<input
    ${'checked'}
    ${html`name="a"`}>`;
  expect(markup).toBe('<input checked name="a">');
});
