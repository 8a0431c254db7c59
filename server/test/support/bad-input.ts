/** Generators of bad input. Values are JSON text, since some have no JavaScript form. */
import fc from 'fast-check';

const { constantFrom, integer, oneof, tuple } = fc;

const TRAPS = [
  ...['constructor', '__proto__', 'prototype', 'toString', 'hasOwnProperty', 'length'],
  ...['${path}', '${value}', '${originalValue.a.b}', '${', '$&', '%s%n', '{{7*7}}'],
  ...["' or 1=1 --", '"; drop table tags', '<script>', '../../package.json', '\\', '$1', '?'],
  ...['a.b[0]', '[', '-1', '1e9', '0x10', '99999999999999999999', '2147483648', '1.1.1', 'NaN'],
  ...['\u202e', '\u200b', '\ufeff', '\uffff', '\ufdfa', 'İ', '🧳', '\r\nBcc: a@example.com', ' '],
];

/** Text that breaks careless code. Some of it is valid in some fields. */
export const oddText = oneof(
  { weight: 3, arbitrary: constantFrom(...TRAPS) },
  fc.array(constantFrom(...TRAPS), { maxLength: 5 }).map((parts) => parts.join('')),
  fc.string({ unit: 'binary' }),
);

const badText = oneof(
  tuple(oddText, constantFrom('\0', '\ud800a', 'a\udfff', '\x1b', '\x7f'), oddText).map((parts) =>
    parts.join(''),
  ),
  tuple(constantFrom('a', '🧳', '9', '${value}', 'a@'), integer({ min: 1001, max: 1500 })).map(
    ([unit, count]) => unit.repeat(count),
  ),
);

const quoted = (text: string) => JSON.stringify(text);
export const unknownKey = oneof(oddText, badText).map(quoted);
const nested = tuple(constantFrom('[]', '{}'), integer({ min: 2, max: 2500 })).map(
  ([[open, close], depth]) =>
    `${(open === '{' ? '{"a":' : open).repeat(depth)}0${close.repeat(depth)}`,
);

/** No field of any route or frame takes one of these. */
export const badValue = oneof(
  { weight: 3, arbitrary: badText.map(quoted) },
  constantFrom('1e999', '-1e999', '9007199254740993', '2147483648', '-1', '0.5', '9'.repeat(400)),
  constantFrom('[null]', '[1]', '["constructor"]', '{"toString":1}', '{"toJSON":1,"valueOf":1}'),
  constantFrom('{"__proto__":{"admin":true}}', '{"constructor":{"prototype":{"admin":true}}}'),
  tuple(unknownKey, fc.json({ maxDepth: 3 })).map(([key, value]) => `{${key}:${value}}`),
  nested,
);

/** Bytes that are no JSON object. */
export const unreadable = oneof(
  fc.json().map((json) => Buffer.from(`{"a":${json}`)),
  fc.uint8Array({ maxLength: 200 }).map((bytes) => Buffer.from([0xff, ...bytes])),
  constantFrom('{', '['.repeat(10_000), `{"a":"${'a'.repeat(33_000)}"}`, '{}{}', '\0').map((text) =>
    Buffer.from(text),
  ),
);

/** For an address: it is no id, code, number or name. */
export const badSegment = oneof(
  constantFrom('%', '%zz', '%c0%af', '%ed%a0%80', '%00', '%e0%a4%a', '%2e%2e%2f', 'a'.repeat(3000)),
  oddText.map((text) => `${encodeURIComponent(text)}!`),
);

export const oddHeader = oneof(
  oddText.map((text) => Buffer.from(text.replace(/\p{Cc}/gu, '')).toString('latin1')),
  constantFrom('chat=%', 'visit=%00; lang=constructor', 'bytes=9-1', '*;q=x', '::ffff:', '[::1%a]'),
  constantFrom('::ffff:1.2.3', 'fe80::1%eth0', '::ffff:1.2.3.4%a', '1.2.3.4:99999', ',,', '0x7f.1'),
);

function pathsIn(value: object): string[][] {
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...(inner?.constructor === Object ? pathsIn(inner).map((path) => [key, ...path]) : []),
  ]);
}

/** The JSON of `valid` with `json` in place of one field, at any depth. */
export function withField(valid: object, draw: number, json: string): Buffer {
  const paths = pathsIn(valid);
  const path = [...paths[draw % paths.length]];
  const copy = structuredClone(valid);
  const field = path.pop();
  path.reduce((inner, key) => inner[key], copy)[field] = 'SLOT';
  return Buffer.from(JSON.stringify(copy).replace('"SLOT"', () => json));
}
