import { AsYouType } from 'libphonenumber-js';
import { toApiError } from '@/src/services/api/apiError';
import type { Customer } from '@/src/services/api/generated';
import { parsePhoneNumber, toCountryCode } from '@/src/utils/phoneNumbers';
import { normalizeSearchText } from '@/src/utils/text';

export const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;
const EXTENSION_PREFIX = ';ext=';
/** Includes the dashes and direction marks that a number copied from a phone contains. */
const SEPARATOR_PATTERN = /[\s()./\u2010-\u2015\u202a-\u202e-]/g;

export type ContactDetails = Pick<Customer, 'name' | 'company' | 'phone' | 'email'>;
export type CustomerSummary = Pick<Customer, 'id' | 'name'>;

export interface CustomerFilter {
  searchText: string;
  tag: string | undefined;
  ownerId: string | undefined;
}

/** The normalized values that a search compares. */
export interface SearchKeys {
  text: string;
  phone: string;
}

/** The form in which the server stores a number. Text that cannot be parsed is returned trimmed. */
export function normalizePhone(text: string, regionCode: string): string | null {
  const phoneNumber = parsePhoneNumber(text, regionCode);
  if (!phoneNumber) return text.trim() || null;

  const { number, ext } = phoneNumber;
  return ext ? number + EXTENSION_PREFIX + ext : number;
}

export function removePhoneExtension(phone: string | null): string | null {
  return phone?.split(EXTENSION_PREFIX)[0] ?? null;
}

/** Returns an empty string for a value without a digit, which is never a duplicate. */
function getPhoneKey(phone: string | null): string {
  return phone && /\d/.test(phone) ? phone.replace(SEPARATOR_PATTERN, '').toLowerCase() : '';
}

export function findCustomerByPhone(
  customers: Customer[],
  phone: string | null,
): Customer | undefined {
  const phoneKey = getPhoneKey(phone);
  if (!phoneKey) return undefined;
  return customers.find((customer) => getPhoneKey(customer.phone) === phoneKey);
}

/** The existing customer that a `customer_duplicate` refusal identifies. */
export function getDuplicateFromError(error: unknown): CustomerSummary | undefined {
  const { code, params } = toApiError(error);
  if (code !== 'customer_duplicate' || !params) return undefined;
  return { id: String(params.customerId), name: String(params.name) };
}

function listPhoneFragments(searchText: string, regionCode: string): string[] {
  const digits = normalizeSearchText(searchText).replace(SEPARATOR_PATTERN, '');
  if (!/^\+?\d+$/.test(digits)) return [];

  const parser = new AsYouType(toCountryCode(regionCode));
  parser.input(digits);
  // Zeros before 4 or more digits may be a dialling prefix of any region, which E.164 omits.
  const fragments = [digits.replace(/^0+(?=\d{4})/, ''), parser.getNumber()?.number];
  return fragments.filter((fragment) => fragment !== undefined);
}

export function buildSearchKeys({ name, company, email, phone }: ContactDetails): SearchKeys {
  return {
    text: normalizeSearchText([name, company, email, phone].join(' ')),
    phone: getPhoneKey(phone),
  };
}

/** Applies the server's search rule on the phone. */
export function createSearchPredicate(
  searchText: string,
  regionCode: string,
): (keys: SearchKeys) => boolean {
  const text = normalizeSearchText(searchText);
  const fragments = listPhoneFragments(searchText, regionCode);
  return (keys) =>
    keys.text.includes(text) || fragments.some((fragment) => keys.phone.includes(fragment));
}

export function createFilterPredicate(
  { searchText, tag, ownerId }: CustomerFilter,
  regionCode: string,
): (customer: Customer) => boolean {
  const matchesSearch = createSearchPredicate(searchText, regionCode);
  return (customer) =>
    (!tag || customer.tags.includes(tag)) &&
    (!ownerId || customer.ownerId === ownerId) &&
    (!searchText || matchesSearch(buildSearchKeys(customer)));
}

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, key: normalizeSearchText(item.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

/** `records`, followed by those of `fallbackRecords` whose ids it lacks. */
export function mergeById<Item extends { id: string }>(
  records: Item[],
  fallbackRecords: Item[] = [],
): Item[] {
  const ids = new Set(records.map(({ id }) => id));
  return [...records, ...fallbackRecords.filter(({ id }) => !ids.has(id))];
}
