import { describe, expect, test } from 'vitest';
import { codeRequestSchema } from './account';
import { check } from './fields';
import { say } from './locales/all';
import { contactSchema, newTagSchema } from './schemas';

describe('phone numbers', () => {
  test.each([
    ['+351 912 345 678', '+351912345678'],
    ['00351912345678', '+351912345678'],
    ['(+351) 912.345.678', '+351912345678'],
    ['+1 (415) 555-2671', '+14155552671'],
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['\u202a+351\u00a0912\u2011345\u2011678\u202c\u200e', '+351912345678'],
    ['＋８１ ９０ １２３４ ５６７８', '+819012345678'],
    ['+٩٧١٥٠١٢٣٤٥٦٧', '+971501234567'],
    ['tel:+351912345678\n', '+351912345678'],
    ['  ', null],
  ])('%j is stored as %s', (typed, stored) => {
    expect(check(contactSchema(), { phone: typed, whatsapp: typed })).toEqual({
      value: { phone: stored, whatsapp: stored },
    });
  });

  test('a national number is read with a region, and without one asks for the country code', () => {
    expect(check(contactSchema('PT'), { phone: '912 345 678' }).value.phone).toBe('+351912345678');
    expect(check(contactSchema('GB'), { phone: '020 7946 0958' }).value.phone).toBe(
      '+442079460958',
    );
    const { fields } = check(contactSchema(), { phone: '912 345 678' });
    expect(say('en', fields.phone)).toMatch(/country code/);
  });

  test.each(['+351 912', 'call me', '+1 415 555 2671 ext. 4', '+999 123 456 789', 351912345678])(
    '%j is refused',
    (phone) => {
      expect(check(contactSchema(), { phone }).fields).toHaveProperty('phone');
    },
  );
});

describe('names', () => {
  test.each([
    ['  Blue suitcase \n', 'Blue suitcase'],
    ['Blue\r\nsuitcase', 'Blue suitcase'],
    ['Cafe\u0301', 'Café'],
    ['e\u0301'.repeat(60), 'é'.repeat(60)],
    ['🧳'.repeat(60), '🧳'.repeat(60)],
    ['👨‍👩‍👧', '👨‍👩‍👧'],
    ['حقيبة زرقاء', 'حقيبة زرقاء'],
    ['<b>"Bag" & ${path}</b>', '<b>"Bag" & ${path}</b>'],
  ])('%j is kept as %j', (name, kept) => {
    expect(check(newTagSchema, { name })).toEqual({ value: { name: kept } });
  });

  test.each([
    ['x'.repeat(61), 'Use at most 60 characters. This has 61.'],
    ['🧳'.repeat(61), 'Use at most 60 characters. This has 61.'],
    [' ', 'Give the item a name.'],
    [undefined, 'Give the item a name.'],
    ['\u200b\u3164\u2800', 'This has only invisible characters.'],
    ['a\0b', 'Remove the control characters from this text.'],
    ['a\ud800', 'Remove the control characters from this text.'],
    [123, 'This must be text.'],
    [null, 'This must be text.'],
  ])('%j is refused', (name, message) => {
    const fault = check(newTagSchema, { name }).fields.name;
    expect(fault.key ? say('en', fault) : fault).toBe(message);
  });
});

test('Traveling refuses phone and address, and every fault is named at its field', () => {
  const { fields } = check(newTagSchema, {
    name: 'Bag',
    privateMode: 'true',
    visibility: { traveling: ['address'], lost: ['fax'] },
    contact: { email: 'me@example' },
  });
  expect(Object.keys(fields).sort()).toEqual([
    'contact.email',
    'privateMode',
    'visibility.lost',
    'visibility.traveling',
  ]);
});

test.each(['privatemode', 'constructor', 'toString'])(
  'the unknown field %s is refused',
  (field) => {
    expect(check(newTagSchema, { name: 'Bag', [field]: true }).fields).toEqual({
      [field]: 'This field cannot be set here.',
    });
  },
);

test('a sign-in email ignores case, outer spaces and pasted marks, and is one address', () => {
  expect(check(codeRequestSchema, { email: ' \u200eAna+Tags@Example.COM ' }).value.email).toBe(
    'ana+tags@example.com',
  );
  for (const email of [
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
    'a b@example.com',
    '',
  ]) {
    expect(check(codeRequestSchema, { email }).fields).toHaveProperty('email');
  }
});
