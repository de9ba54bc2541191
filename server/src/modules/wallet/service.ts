import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import { filterActiveMemberIds } from '../members/activeMemberIds.js';
import type { LedgerEntry } from './schemas.js';

export type NewLedgerEntry = Pick<LedgerEntry, 'userId' | 'kind' | 'direction' | 'amountCents'> &
  Partial<
    Omit<LedgerEntry, 'orgId' | 'at' | 'closedAt' | 'counterparty' | 'canDecide' | 'canCancel'>
  >;

export async function publishWalletChange(
  context: ServerContext,
  orgId: string,
  entries: Pick<LedgerEntry, 'userId'>[],
): Promise<void> {
  const ownerIds = entries.map((entry) => entry.userId);
  const recipientIds = await filterActiveMemberIds(context, orgId, ownerIds);
  publishResourceChange(context, recipientIds, { orgId, resource: 'wallet', id: orgId });
}

/** Inserts `entries` in one statement. `state` defaults to `confirmed`. */
export async function addLedgerEntries(
  context: ServerContext,
  orgId: string,
  entries: NewLedgerEntry[],
): Promise<void> {
  const defaults = { state: 'confirmed', memo: '', isAdjustment: false };
  const rows = entries.map((entry) => ({ ...defaults, id: randomUUID(), ...entry }));
  await sql`
    insert into ledger_entries (
      org_id, at, id, user_id, kind, direction, amount_cents, counterparty_id, memo, state,
      transfer_id, collection_id, red_packet_id, salary_month, is_adjustment
    )
    select ${orgId}::uuid, ${context.clock.now()}::timestamptz, *
    from json_to_recordset(${JSON.stringify(rows)}) as rows (
      "id" uuid, "userId" uuid, "kind" ledger_entry_kind, "direction" ledger_direction,
      "amountCents" bigint, "counterpartyId" uuid, "memo" text, "state" ledger_entry_state,
      "transferId" uuid, "collectionId" uuid, "redPacketId" uuid, "salaryMonth" text,
      "isAdjustment" boolean
    )
  `.execute(context.db);
  await publishWalletChange(context, orgId, entries);
}
