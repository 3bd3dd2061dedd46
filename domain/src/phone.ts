import {
  AsYouType,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/mobile';
import type { ParseResult } from './parse-result.ts';

export { isSupportedCountry, type CountryCode } from 'libphonenumber-js/mobile';

export type PhoneProblem = 'empty' | 'not_a_mobile_number' | 'country_not_allowed';

export interface PhoneRegion {
  /** The country of a number typed without a calling code. */
  country: CountryCode;
  allowedCountries: readonly CountryCode[];
}

/** Benin prefixed every number with 01 in 2024, and people still type the eight-digit form. */
function upgradeBeninNumber(phone: PhoneNumber): PhoneNumber | undefined {
  const digits = /^\+229(?:229)?(\d{8})$/.exec(phone.number)?.[1];
  return digits ? parsePhoneNumberFromString(`+22901${digits}`) : phone;
}

/** Reads a mobile number as people type it, into E.164. */
export function parsePhone(text: string, region: PhoneRegion): ParseResult<string, PhoneProblem> {
  // Contact apps wrap copied numbers in invisible direction marks.
  const compactText = text.replace(/[\s()\u200E\u200F\u202A-\u202E]/g, '');
  if (compactText === '') return { isValid: false, problem: 'empty' };
  const typedNumber = parsePhoneNumberFromString(compactText, {
    defaultCountry: region.country,
    extract: false,
  });
  const phone = typedNumber && upgradeBeninNumber(typedNumber);
  if (!phone?.country || !phone.isValid())
    return { isValid: false, problem: 'not_a_mobile_number' };
  if (!region.allowedCountries.includes(phone.country)) {
    return { isValid: false, problem: 'country_not_allowed' };
  }
  return { isValid: true, value: phone.number };
}

/** Formats an E.164 number, without the calling code when it belongs to `country`. */
export function formatPhone(e164: string, country: CountryCode): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === country ? phone.formatNational() : phone.formatInternational();
}

export function formatPartialPhone(text: string, country: CountryCode): string {
  return new AsYouType(country).input(text);
}
