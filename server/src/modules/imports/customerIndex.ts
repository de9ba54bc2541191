import type { MemberContext } from '../../context.js';
import { iterateRows } from '../../db/pagination.js';
import { selectOrgCustomers } from '../customers/access.js';
import { EDITABLE_COLUMNS, type CustomerRow } from '../customers/bulkUpsert.js';
import { addToGroup, RowError } from './importer.js';
import { toNameKey } from './text.js';

/** What identifies a customer without an id. A value that is absent matches any. */
export type CustomerIdentity = Partial<
  Pick<CustomerRow, 'name' | 'company' | 'email' | 'phoneKey'>
>;

function listKeyParts({ name, company, email }: CustomerIdentity): string[] {
  return [name, company, email].map((text) => (text ? toNameKey(text) : ''));
}

export function toIdentityKey(identity: CustomerIdentity): string {
  return listKeyParts(identity).join('\n');
}

/** The keys of the customer's name with every subset of its company and email. */
function listIdentityKeys(customer: CustomerRow): Set<string> {
  const [name, company, email] = listKeyParts(customer);
  const subsets = [
    [name, '', ''],
    [name, company, ''],
    [name, '', email],
    [name, company, email],
  ];
  return new Set(subsets.map((parts) => parts.join('\n')));
}

function isCompatible(customer: CustomerRow, identity: CustomerIdentity): boolean {
  return (['name', 'company', 'email', 'phoneKey'] as const).every((field) => {
    const [storedText, text] = [customer[field], identity[field]];
    return !storedText || !text || toNameKey(storedText) === toNameKey(text);
  });
}

/** The customer book as it will be after the rows that have been planned so far. */
export class CustomerIndex {
  readonly customersById = new Map<string, CustomerRow>();
  readonly customersByPhoneKey = new Map<string, CustomerRow>();
  private readonly customersByIdentityKey = new Map<string, CustomerRow[]>();

  /** The caller must be able to read the whole book. */
  static async load(context: MemberContext): Promise<CustomerIndex> {
    const index = new CustomerIndex();
    const query = selectOrgCustomers(context).select(EDITABLE_COLUMNS);
    for await (const customer of iterateRows(query, {
      keys: ['id'],
      direction: 'asc',
    })) {
      const { id, phoneKey } = customer;
      index.customersById.set(id, customer);
      if (phoneKey) index.customersByPhoneKey.set(phoneKey, customer);
      for (const key of listIdentityKeys(customer)) {
        addToGroup(index.customersByIdentityKey, key, customer);
      }
    }
    return index;
  }

  /**
   * Finds the stored customer for a row whose id and phone number are unknown. One that `hasRowValues`
   * comes first, which is why a second import of the row changes nothing.
   */
  findNamesake(
    identity: CustomerIdentity,
    hasRowValues: (customer: CustomerRow) => boolean,
  ): CustomerRow | undefined {
    if (!identity.phoneKey) {
      const matches = this.listCustomers(identity).filter((customer) =>
        isCompatible(customer, identity),
      );
      const equalCustomer = matches.find(hasRowValues);
      if (equalCustomer) return equalCustomer;
      if (matches.length > 1) throw new RowError('customer_ambiguous', 'name');
      if (matches.length === 1) return matches[0];
    }

    // The row may add details to the only customer of its name.
    const [namesake, otherNamesake] = this.listCustomers({ name: identity.name });
    return namesake && !otherNamesake && isCompatible(namesake, identity) ? namesake : undefined;
  }

  recordChange(stored: CustomerRow | undefined, customer: CustomerRow): void {
    if (stored?.phoneKey) this.customersByPhoneKey.delete(stored.phoneKey);
    if (customer.phoneKey) this.customersByPhoneKey.set(customer.phoneKey, stored ?? customer);
    if (stored) Object.assign(stored, customer);
  }

  private listCustomers(identity: CustomerIdentity): CustomerRow[] {
    return this.customersByIdentityKey.get(toIdentityKey(identity)) ?? [];
  }
}
