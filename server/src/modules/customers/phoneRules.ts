import { AsYouType } from 'libphonenumber-js';
import { parsePhoneNumber, toCountryCode } from '../../phoneNumbers.js';

/** Includes the dashes and direction marks that a number copied from a phone contains. */
const SEPARATOR_PATTERN = /[\s()./\u2010-\u2015\u202a-\u202e-]/g;

interface PhoneColumns {
  phone: string | null;
  phoneKey: string | null;
}

/** Customers with equal non-null `phoneKey` values are duplicates. */
export function normalizePhone(text: string | null, regionCode: string): PhoneColumns {
  if (text === null || !/\p{Nd}/u.test(text)) return { phone: text, phoneKey: null };

  const phoneNumber = parsePhoneNumber(text, regionCode);
  if (!phoneNumber) {
    return { phone: text, phoneKey: text.replace(SEPARATOR_PATTERN, '').toLowerCase() };
  }
  const { number, ext } = phoneNumber;
  const phone = ext ? `${number};ext=${ext}` : number;
  return { phone, phoneKey: phone };
}

/** The substrings of `phoneKey` that `searchText` can stand for. Empty unless it is numeric. */
export function listPhoneFragments(searchText: string, regionCode: string): string[] {
  const digits = searchText.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
  if (!/^\+?\d+$/.test(digits)) return [];

  // Zeros before 4 or more digits may be a dialling prefix of any region, which E.164 omits.
  const significantDigits = digits.replace(/^0+(?=\d{4})/, '');
  const parser = new AsYouType(toCountryCode(regionCode));
  parser.input(digits);
  const e164Prefix = parser.getNumber()?.number;
  return e164Prefix ? [significantDigits, e164Prefix] : [significantDigits];
}
