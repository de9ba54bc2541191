import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js';

/** Returns undefined for a region without a numbering plan. */
export function toCountryCode(regionCode: string): CountryCode | undefined {
  return isSupportedCountry(regionCode) ? regionCode : undefined;
}

/** Returns null unless `text` is a possible number. `regionCode` applies without a "+" prefix. */
export function parsePhoneNumber(text: string, regionCode: string): PhoneNumber | null {
  const phoneNumber = parsePhoneNumberFromString(text, toCountryCode(regionCode));
  return phoneNumber?.isPossible() ? phoneNumber : null;
}

export function toE164(text: string, regionCode: string): string | null {
  return parsePhoneNumber(text, regionCode)?.number ?? null;
}

/** Groups the digits of an E.164 number. Any other text is returned as it is. */
export function formatPhoneNumber(text: string): string {
  return parsePhoneNumberFromString(text, { extract: false })?.formatInternational() ?? text;
}
