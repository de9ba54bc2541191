import { MAX_NAME_LENGTH } from '@/src/constants/limits';
import type { PhoneContact } from '@/src/services/device/types';
import {
  buildSearchKeys,
  EMAIL_PATTERN,
  type ContactDetails,
  type SearchKeys,
} from './customerRules';

export interface ImportableContact {
  id: string;
  /** The only part that is sent to the server. */
  details: ContactDetails;
  searchKeys: SearchKeys;
}

function sanitizeField(text: string): string | null {
  return text.replaceAll('\0', '').trim().slice(0, MAX_NAME_LENGTH) || null;
}

/** Makes each contact valid for the server, so that one cannot fail the import. Omits empty ones. */
export function toImportableContacts(contacts: PhoneContact[]): ImportableContact[] {
  return contacts.flatMap((contact) => {
    const company = sanitizeField(contact.company);
    const phone = sanitizeField(contact.phone);
    const email = sanitizeField(contact.email);
    const name = sanitizeField(contact.name) ?? company ?? phone ?? email;
    if (!name) return [];

    const details = {
      name,
      company,
      phone,
      email: email && EMAIL_PATTERN.test(email) ? email : null,
    };
    return { id: contact.id, details, searchKeys: buildSearchKeys(details) };
  });
}
