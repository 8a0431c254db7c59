import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createCityNamer } from './gazetteer';
import { openCityLookup } from './lookup';

describe('the bundled database', () => {
  const lookUp = openCityLookup();

  test.each([
    ['193.136.0.1', 'Lisbon', 'PT'],
    ['95.92.143.1', 'Lisbon', 'PT'],
    ['2001:690:2100::1', 'Lisbon', 'PT'],
    ['2001:690:2100:ffff::1', 'Lisbon', 'PT'],
    ['213.122.71.1', 'London', 'GB'],
    ['185.153.97.1', 'Paris', 'FR'],
    ['::ffff:193.136.0.1', 'Lisbon', 'PT'],
    ['::FFFF:c188:1', 'Lisbon', 'PT'],
  ])('puts %s in %s, also the second time', (address, city, country) => {
    expect(lookUp(address)).toEqual({ city, country });
    expect(lookUp(address)).toEqual({ city, country });
  });

  test.each([
    '127.0.0.1',
    '::1',
    '10.1.2.3',
    '192.168.1.9',
    'fe80::ffff:1%eth0',
    '',
    '193.136.0',
    'Lisbon',
  ])('knows nothing of "%s"', (address) =>
    expect(lookUp(address)).toEqual({ city: null, country: null }),
  );

  test('answers any address with a city and country, and nothing finer', () => {
    const name = (pattern: RegExp) => expect.toBeOneOf([null, expect.stringMatching(pattern)]);
    fc.assert(
      fc.property(fc.oneof(fc.ipV4(), fc.ipV6(), fc.string()), (address) => {
        expect(lookUp(address)).toEqual({ city: name(/\S/), country: name(/^[A-Z]{2}$/) });
      }),
      { seed: 17, numRuns: 5000 },
    );
  });
});

describe('naming the city', () => {
  // A tenth of a degree of latitude is 11 km.
  const nameCity = createCityNamer([
    ['Across the Border', 'DE', 0, 0],
    ['Too Far', 'PL', 0, 0.1],
    ['Large', 'PL', 0, 0.08],
    ['Łódź', 'PL', 0, 0],
  ]);

  test.each([
    ['keeps a listed city, accents aside, beside a larger one', 'Lodz', 0, 'Lodz'],
    ['cuts a district in brackets', 'Lodz (Polesie)', 0, 'Lodz'],
    ['takes the largest city of the country within 10 km', 'Polesie', 0, 'Large'],
    ['does not count a name listed in another country', 'Across the Border', 0, 'Large'],
    ['keeps the cut name far from any city', 'Village (North)', 5, 'Village'],
  ])('%s', (_, city, latitude, expected) => {
    expect(nameCity({ city, country_code: 'PL', longitude: 0, latitude })).toBe(expected);
  });
});
