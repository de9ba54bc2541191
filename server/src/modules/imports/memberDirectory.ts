import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { iterateRows } from '../../db/pagination.js';
import { toCountryCode } from '../../phoneNumbers.js';
import type { Employee } from '../employees/schemas.js';
import { selectEmployees } from '../employees/service.js';
import { addToGroup, RowError, type RowValues } from './importer.js';
import type { ImportField } from './schemas.js';
import { toNameKey } from './text.js';

const emailSchema = z.email().max(254);

/** In the form in which accounts store them. */
export interface Identifiers {
  email?: string;
  phone?: string;
}

/** The org's current and former members. It knows no other account. */
export interface MemberDirectory {
  membersById: Map<string, Employee>;
  membersByIdentifier: Map<string, Employee>;
  /** Prefers current members. Throws a `RowError` for `field` if several match. */
  findByName(name: string, field: ImportField): Employee | undefined;
}

export function parseIdentifiers(values: RowValues, regionCode: string): Identifiers {
  const email = values.email?.normalize('NFKC');
  if (email && !emailSchema.safeParse(email).success) throw new RowError('email_invalid', 'email');
  if (!values.phone) return { email };

  const phoneNumber = parsePhoneNumberFromString(values.phone.normalize('NFKC'), {
    defaultCountry: toCountryCode(regionCode),
    extract: false,
  });
  // An extension cannot receive a sign-in code.
  if (!phoneNumber?.isPossible() || phoneNumber.ext) throw new RowError('phone_invalid', 'phone');
  return { email, phone: phoneNumber.number };
}

/** Throws a `RowError` if the email address and the phone number belong to different people. */
export function findByIdentifiers<Person>(
  peopleByIdentifier: Map<string, Person>,
  { email = '', phone = '' }: Identifiers,
): Person | undefined {
  const emailOwner = peopleByIdentifier.get(email);
  const phoneOwner = peopleByIdentifier.get(phone);
  if (emailOwner && phoneOwner && emailOwner !== phoneOwner) {
    throw new RowError('identifier_conflict', 'phone');
  }
  return emailOwner ?? phoneOwner;
}

export async function loadMemberDirectory(context: MemberContext): Promise<MemberDirectory> {
  const membersById = new Map<string, Employee>();
  const membersByIdentifier = new Map<string, Employee>();
  const currentMembersByName = new Map<string, Employee[]>();
  const formerMembersByName = new Map<string, Employee[]>();

  // An employee's own `email` and `phone` are null once they have left.
  const query = selectEmployees(context).select(['email as accountEmail', 'phone as accountPhone']);
  for await (const member of iterateRows(query, {
    keys: ['userId'],
    direction: 'asc',
  })) {
    membersById.set(member.id, member);
    if (member.accountEmail) membersByIdentifier.set(member.accountEmail, member);
    if (member.accountPhone) membersByIdentifier.set(member.accountPhone, member);
    const membersByName = member.status === 'left' ? formerMembersByName : currentMembersByName;
    addToGroup(membersByName, toNameKey(member.displayName), member);
  }

  function findByName(name: string, field: ImportField): Employee | undefined {
    const key = toNameKey(name);
    const members = currentMembersByName.get(key) ?? formerMembersByName.get(key) ?? [];
    if (members.length > 1) throw new RowError('member_ambiguous', field);
    return members[0];
  }
  return { membersById, membersByIdentifier, findByName };
}
