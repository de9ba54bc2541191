import { sql, type Selectable } from 'kysely';
import type { MemberContext } from '../../context.js';
import type { Customers } from '../../db/generated.js';

export const EDITABLE_COLUMNS = [
  'id',
  'ownerId',
  'name',
  'company',
  'phone',
  'phoneKey',
  'email',
  'tags',
] as const;
export type CustomerRow = Pick<Selectable<Customers>, (typeof EDITABLE_COLUMNS)[number]>;

/**
 * Creates or replaces `customers` by id, in order. Checks no rule and publishes nothing. `context`
 * must come from `lockCustomerBook`.
 */
export async function upsertCustomers(
  { db, orgId, clock }: MemberContext,
  customers: CustomerRow[],
): Promise<void> {
  await sql`
    insert into customers (
      org_id, created_at, id, owner_id, name, company, phone, phone_key, email, tags
    )
    select ${orgId}::uuid, ${clock.now()}::timestamptz, *
    from json_to_recordset(${JSON.stringify(customers)}) as rows (
      "id" uuid, "ownerId" uuid, "name" text, "company" text, "phone" text, "phoneKey" text,
      "email" text, "tags" text[]
    )
    on conflict (id) do update set
      owner_id = excluded.owner_id,
      name = excluded.name,
      company = excluded.company,
      phone = excluded.phone,
      phone_key = excluded.phone_key,
      email = excluded.email,
      tags = excluded.tags
  `.execute(db);
}
