import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.js';
import { publishCustomerChange, requireBookScope } from './access.js';
import { lockCustomerBook } from './bookLock.js';
import { requireEligibleOwners } from './ownership.js';
import { normalizePhone } from './phoneRules.js';
import type { ContactImportResult, NewCustomer } from './schemas.js';

/** Bounds a statement's parameter count, and the time for which parsing blocks the event loop. */
const BATCH_SIZE = 1000;

/** Returns the number of customers added. */
async function insertBatch(context: MemberContext, customers: NewCustomer[]): Promise<number> {
  const rows = customers.map((customer) => ({
    id: customer.id ?? randomUUID(),
    orgId: context.orgId,
    ownerId: customer.ownerId ?? context.userId,
    name: customer.name,
    company: customer.company ?? null,
    email: customer.email ?? null,
    tags: customer.tags ?? [],
    createdAt: context.clock.now(),
    ...normalizePhone(customer.phone ?? null, context.org.regionCode),
  }));
  const insertedRows = await context.db
    .insertInto('customers')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['orgId', 'phoneKey']).doNothing())
    .returning('id')
    .execute();
  return insertedRows.length;
}

/**
 * Adds `customers`, except those whose phone number is in the book or earlier in the list. Call it
 * in a transaction. It notifies no owner.
 */
export async function addCustomers(
  callerContext: MemberContext,
  customers: NewCustomer[],
): Promise<ContactImportResult> {
  const context = await lockCustomerBook(callerContext);
  const ownerIds = [...new Set(customers.map(({ ownerId }) => ownerId ?? context.userId))];
  await requireBookScope(context, ['all']);
  await requireEligibleOwners(context, ownerIds);

  let addedCount = 0;
  for (let offset = 0; offset < customers.length; offset += BATCH_SIZE) {
    addedCount += await insertBatch(context, customers.slice(offset, offset + BATCH_SIZE));
  }
  await publishCustomerChange(context, context.orgId, ownerIds);
  return { addedCount, skippedCount: customers.length - addedCount };
}
