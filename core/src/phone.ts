import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { plainCharacters } from './text';

export type PhoneReading = { e164: string } | { fault: 'needsCountryCode' | 'notANumber' };

/** Reads a number as people type it. A national one needs the `region` it is dialled in. */
export function readPhone(typed: string, region?: string | null): PhoneReading {
  const text = plainCharacters(typed).replace(/^(?:tel:)?[\s(]*(?:00|\+)/i, '+');
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const number = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  // Length alone decides: number ranges open faster than a bundled list can follow.
  if (number?.isPossible() && !number.ext) return { e164: number.number };
  const national = /^[\p{Nd}\p{Pd}\s.()/]{4,}$/u.test(text);
  return { fault: national ? 'needsCountryCode' : 'notANumber' };
}

/** Groups the digits of a stored number for reading. */
export function displayPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
