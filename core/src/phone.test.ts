import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { displayPhone, isDoubtfulPhone, readPhone } from './phone';

test.each([
  ['+৮৮০ ১৮১২ ৩৪৫৬৭৮', null, '+8801812345678'],
  ['+९१ ८१२३४ ५६७८९', null, '+918123456789'],
  ['٠٠٩٧١ ٥٠ ١٢٣ ٤٥٦٧', null, '+971501234567'],
  ['+351 912 345 678\ufe0d', null, '+351912345678'],
  ['+52 1 55 1234 5678', null, '+525512345678'],
  ['+81 90ー1234ー5678', null, '+819012345678'],
  ['49 151 23456789', 'DE', '+4915123456789'],
  ['0151 23456789', 'DE', '+4915123456789'],
  ['52 1 55 1234 5678', 'MX', '+525512345678'],
  ['(55) 99123-4567', 'BR', '+5555991234567'],
  ['393 123 4567', 'IT', '+393931234567'],
  ['011 351 912 345 678', 'US', '+351912345678'],
  ['0011 351 912 345 678', 'AU', '+351912345678'],
  ['00351 912 345 678', 'KR', '+351912345678'],
])('%j in %s is %s', (typed, region, e164) => {
  expect(readPhone(typed, region)).toEqual({ e164 });
  expect(isDoubtfulPhone(e164)).toBe(false);
});

test.each([
  ['06 2345 6789', 'US'],
  ['07911 12345', 'GB'],
  ['351 912 345 678', 'FR'],
  ['९१२ ३४५ ६७८', null],
])('%j in %s needs a country code', (typed, region) => {
  expect(readPhone(typed, region)).toEqual({ fault: 'needsCountryCode' });
});

test.each(['+44 7911 12345', '+55 11 8765 4321', '+49 49 151 23456789'])(
  '%j is read, but doubted',
  (typed) => {
    const { e164 } = readPhone(typed);
    expect(e164).toBe(typed.replaceAll(' ', ''));
    expect(isDoubtfulPhone(e164)).toBe(true);
  },
);

test('the digits of every numbering system are read', () => {
  const spellings = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) =>
      new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(351902345678),
    )
    .filter((digits) => /^\p{Nd}+$/u.test(digits));
  expect(spellings.length).toBeGreaterThan(60);
  for (const digits of spellings) {
    expect(readPhone(`+${digits}`)).toEqual({ e164: '+351902345678' });
  }
});

test('every country’s mobile number is read in each way that it is written there', () => {
  for (const region of getCountries()) {
    const example = getExampleNumber(region, examples);
    const grouped = displayPhone(example.number);
    const bare = grouped.slice(1);
    for (const typed of [grouped, bare, `00${bare}`, example.formatNational()]) {
      expect(readPhone(typed, region), `${typed} in ${region}`).toEqual({ e164: example.number });
    }
    expect(isDoubtfulPhone(example.number), region).toBe(false);
  }
});
