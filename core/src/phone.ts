// The smaller `min` data knows lengths alone, and so calls many mistyped numbers valid.
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import type { CountryCode, PhoneNumber } from 'libphonenumber-js/max';
import { asciiDigits, plainCharacters } from './text';

export type PhoneReading = { e164: string } | { fault: 'needsCountryCode' | 'notANumber' };

/** Mexico dropped the 1 before mobile numbers in 2019, but WhatsApp still shows it. */
const OLD_MEXICAN_MOBILE = /^\+521(?=\d{10}$)/;

function parse(text: string, defaultCountry?: CountryCode): PhoneNumber | undefined {
  const number = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  if (!number || number.ext) return undefined;
  return parsePhoneNumberFromString(number.number.replace(OLD_MEXICAN_MOBILE, '+52'));
}

/** What the text could mean to someone in `region`, the likelier meaning first. */
function localReadings(text: string, region?: string | null): (PhoneNumber | undefined)[] {
  if (!region || !isSupportedCountry(region)) return [];
  const withPlus = parse(`+${text}`);
  const lacksOnlyPlus = withPlus?.countryCallingCode === getCountryCallingCode(region);
  return [lacksOnlyPlus ? withPlus : undefined, parse(text, region)];
}

/**
 * Reads a number as people type it. A national one must be valid in `region`. An international
 * one needs only a possible length, since number ranges open faster than a bundled list follows.
 */
export function readPhone(typed: string, region?: string | null): PhoneReading {
  const text = asciiDigits(plainCharacters(typed))
    .replace(/^tel:/i, '')
    .replace(/[\s\p{Pd}−ー.·()[\]/]/gu, '');
  const international = parse(text.replace(/^00/, '+'));
  const valid = [international, ...localReadings(text, region)].find((number) => number?.isValid());
  const number = valid ?? international;
  if (number?.isPossible()) return { e164: number.number };
  return { fault: /^(?!00)\d{4,}$/.test(text) ? 'needsCountryCode' : 'notANumber' };
}

/** A number that was read but looks like a slip: in no known range, or with its code twice. */
export function isDoubtfulPhone(e164: string): boolean {
  const number = parse(e164);
  if (!number?.isValid()) return true;
  const rest = parse(`+${number.nationalNumber}`);
  return rest?.countryCallingCode === number.countryCallingCode && rest.isValid();
}

/** Groups the digits of a stored number, for the app and the finder's page alike. */
export function displayPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
