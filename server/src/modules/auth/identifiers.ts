import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { InvalidFieldError } from '../../http/errors.js';

export interface Identifier {
  type: 'email' | 'phone';
  /** A lower-case email address or an E.164 phone number. */
  value: string;
}

export function parseIdentifier(input: string): Identifier {
  const text = input.normalize('NFKC').trim().toLowerCase();
  if (z.email().safeParse(text).success) return { type: 'email', value: text };

  const phoneNumber = parsePhoneNumberFromString(text, { extract: false });
  if (phoneNumber?.isPossible()) return { type: 'phone', value: phoneNumber.number };

  throw new InvalidFieldError(
    'identifier',
    'identifier_invalid',
    'Expected an email address or a phone number with a country calling code',
  );
}
