import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns null unless `text` is a possible number. `regionCode` applies without a "+" prefix. */
export function toE164(text: string, regionCode: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    text,
    isSupportedCountry(regionCode) ? regionCode : undefined,
  );
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Groups the digits of an E.164 number. Any other text is returned as it is. */
export function formatPhoneNumber(text: string): string {
  return parsePhoneNumberFromString(text, { extract: false })?.formatInternational() ?? text;
}
