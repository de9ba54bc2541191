import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.js';
import { tagListSchema } from '../../http/schemas.js';
import { listBookReaderIds, publishCustomerChange, requireBookScope } from '../customers/access.js';
import { lockCustomerBook } from '../customers/bookLock.js';
import { upsertCustomers, type CustomerRow } from '../customers/bulkUpsert.js';
import { normalizePhone } from '../customers/phoneRules.js';
import { customerChangesSchema } from '../customers/schemas.js';
import { TAG_SEPARATOR } from '../spreadsheets/labels.js';
import { CustomerIndex, toIdentityKey } from './customerIndex.js';
import {
  listChanges,
  mergeText,
  planSkip,
  planWrite,
  requireFirstUse,
  RowError,
  type BatchSaver,
  type Importer,
  type ParsedRow,
  type Planner,
  type RowPlan,
  type RowValues,
} from './importer.js';
import { CUSTOMER_FIELDS } from './keywords.js';
import { loadMemberDirectory, type MemberDirectory } from './memberDirectory.js';
import type { FieldChange } from './schemas.js';
import { cleanText, toNameKey } from './text.js';

/** `phoneColumns` is the `phone` cell in its stored form. */
type CustomerValues = RowValues & { phoneColumns: Pick<CustomerRow, 'phone' | 'phoneKey'> };

function mergeTags(storedTags: string[], text: string | undefined): string[] {
  // A stored tag may contain a separator, so an unedited cell is not split.
  if (text === undefined || text === cleanText(storedTags.join(TAG_SEPARATOR))) return storedTags;

  const { data: tags } = tagListSchema.safeParse(
    text.split(/[,;|，；、]/).filter((tag) => tag.trim() !== ''),
  );
  if (!tags?.length) throw new RowError('tags_invalid', 'tags');
  return tags;
}

class CustomerPlanner implements Planner {
  /** By customer id, and by identity key for rows that have nothing stronger. */
  private readonly rowNumbersByKey = new Map<string, number>();
  private readonly changedCustomers: CustomerRow[] = [];
  private readonly affectedOwnerIds = new Set<string>();

  constructor(
    private readonly context: MemberContext,
    private readonly index: CustomerIndex,
    private readonly directory: MemberDirectory,
    private readonly readerIds: Set<string>,
  ) {}

  planRow({ rowNumber, values: rowValues }: ParsedRow): RowPlan {
    const { index, rowNumbersByKey } = this;
    if (!customerChangesSchema.shape.email.safeParse(rowValues.email).success) {
      throw new RowError('email_invalid', 'email');
    }
    const phoneColumns = normalizePhone(rowValues.phone ?? null, this.context.org.regionCode);
    const values = { ...rowValues, phoneColumns };

    const customerWithId = index.customersById.get(values.customerId ?? '');
    const knownCustomer =
      customerWithId ?? index.customersByPhoneKey.get(phoneColumns.phoneKey ?? '');
    if (knownCustomer) {
      requireFirstUse(rowNumbersByKey, knownCustomer.id, customerWithId ? 'customerId' : 'phone');
      return this.planCustomer(rowNumber, values, knownCustomer);
    }

    if (!values.name) throw new RowError('required', 'name');
    if (!phoneColumns.phoneKey) {
      requireFirstUse(rowNumbersByKey, toIdentityKey(values), 'name');
      rowNumbersByKey.set(toIdentityKey(values), rowNumber);
    }
    const hasRowValues = (customer: CustomerRow): boolean =>
      this.listCustomerChanges(customer, this.mergeCustomer(customer, values)).length === 0;
    const namesake = index.findNamesake({ ...values, ...phoneColumns }, hasRowValues);
    if (!namesake || !rowNumbersByKey.has(namesake.id)) {
      return this.planCustomer(rowNumber, values, namesake);
    }

    // Another row has matched the namesake, so this one must not change it.
    return hasRowValues(namesake)
      ? planSkip(namesake.name, 'unchanged')
      : this.planCustomer(rowNumber, values);
  }

  async saveChanges(saveInBatches: BatchSaver): Promise<void> {
    const { context } = this;
    await saveInBatches(this.changedCustomers, (batch) => upsertCustomers(context, batch));
    await publishCustomerChange(context, context.orgId, [...this.affectedOwnerIds]);
  }

  private getOwnerName(ownerId: string): string {
    return this.directory.membersById.get(ownerId)?.displayName ?? '';
  }

  /** `text` is a member's name, email address or E.164 phone number. */
  private resolveOwnerId(storedOwnerId: string, text: string | undefined): string {
    if (text === undefined || toNameKey(text) === toNameKey(this.getOwnerName(storedOwnerId))) {
      return storedOwnerId;
    }

    const { directory } = this;
    const owner =
      directory.membersByIdentifier.get(text.toLowerCase()) ?? directory.findByName(text, 'owner');
    if (!owner || owner.status === 'left') throw new RowError('member_not_found', 'owner');
    if (this.context.role !== 'admin' && !this.readerIds.has(owner.id)) {
      throw new RowError('owner_excluded', 'owner');
    }
    return owner.id;
  }

  private mergeCustomer(stored: CustomerRow, values: CustomerValues): CustomerRow {
    const keepsPhone = mergeText(stored.phone, values.phone) === stored.phone;
    return {
      ...stored,
      ...(!keepsPhone && values.phoneColumns),
      name: mergeText(stored.name, values.name),
      company: mergeText(stored.company, values.company),
      email: mergeText(stored.email, values.email),
      tags: mergeTags(stored.tags, values.tags),
      ownerId: this.resolveOwnerId(stored.ownerId, values.owner),
    };
  }

  private listCustomerChanges(stored: CustomerRow, merged: CustomerRow): FieldChange[] {
    const changes = listChanges([
      ['name', stored.name, merged.name],
      ['company', stored.company, merged.company],
      ['phone', stored.phone, merged.phone],
      ['email', stored.email, merged.email],
      ['tags', stored.tags.join(TAG_SEPARATOR) || null, merged.tags.join(TAG_SEPARATOR) || null],
    ]);
    if (stored.ownerId === merged.ownerId) return changes;

    const previousValue = this.getOwnerName(stored.ownerId);
    return [
      ...changes,
      { field: 'owner', previousValue, value: this.getOwnerName(merged.ownerId) },
    ];
  }

  private planCustomer(rowNumber: number, values: CustomerValues, existing?: CustomerRow): RowPlan {
    const { role, userId } = this.context;
    const stored = existing ?? buildBlankCustomer(values, userId);
    const customer = this.mergeCustomer(stored, values);
    const changes = this.listCustomerChanges(stored, customer);
    this.rowNumbersByKey.set(customer.id, rowNumber);
    if (existing && changes.length === 0) return planSkip(customer.name, 'unchanged');

    if (role !== 'admin' && stored.ownerId !== userId) {
      throw new RowError('customer_read_only', changes[0]?.field ?? 'name');
    }
    const phoneOwner = this.index.customersByPhoneKey.get(customer.phoneKey ?? '');
    if (phoneOwner && phoneOwner !== existing) throw new RowError('phone_taken', 'phone');

    this.affectedOwnerIds.add(stored.ownerId).add(customer.ownerId);
    this.changedCustomers.push(customer);
    this.index.recordChange(existing, customer);
    return planWrite(customer.name, changes, { isNew: !existing });
  }
}

function buildBlankCustomer({ name = '' }: RowValues, ownerId: string): CustomerRow {
  return {
    id: randomUUID(),
    ownerId,
    name,
    company: null,
    phone: null,
    phoneKey: null,
    email: null,
    tags: [],
  };
}

function getMatchPrecedence({ values }: ParsedRow): number {
  if (values.customerId) return 0;
  return values.phone ? 1 : 2;
}

export const customerImporter: Importer = {
  fieldsByKeyword: CUSTOMER_FIELDS,
  requiredFields: [['name']],
  requireAccess: (context) => requireBookScope(context, ['all']),
  lockRecords: lockCustomerBook,
  // A row that matches by name must not take a customer that another row identifies exactly.
  sortRows: (rows) =>
    rows.toSorted((first, second) => getMatchPrecedence(first) - getMatchPrecedence(second)),
  async createPlanner(context) {
    const index = await CustomerIndex.load(context);
    const directory = await loadMemberDirectory(context);
    return new CustomerPlanner(
      context,
      index,
      directory,
      new Set(await listBookReaderIds(context)),
    );
  },
};
