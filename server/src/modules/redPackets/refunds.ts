import { sql } from 'kysely';
import type { ServerContext } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { notifyUsers } from '../notifications/service.js';
import { addLedgerEntries } from '../wallet/service.js';
import { HAS_UNCLAIMED_SHARES } from './queries.js';
import { publishPacketChange } from './service.js';

const UNCLAIMED_CENTS = sql<number>`(select sum(share) from unnest(shares[claimed_count + 1:]) as share)`;

async function refundPacket(context: ServerContext, id: string): Promise<void> {
  // The update waits for a concurrent claim or refund, then tests its condition again.
  const packet = await context.db
    .updateTable('redPackets')
    .set({ isRefunded: true })
    .where('id', '=', id)
    .where(HAS_UNCLAIMED_SHARES)
    .returning(['orgId', 'senderId', 'greeting', UNCLAIMED_CENTS.as('amountCents')])
    .executeTakeFirst();
  if (!packet) return;

  const { orgId, senderId: userId, greeting: memo, amountCents } = packet;
  await addLedgerEntries(context, orgId, [
    { userId, kind: 'packet_refund', direction: 'in', amountCents, memo, redPacketId: id },
  ]);
  await publishPacketChange(context, { id, orgId });
  await notifyUsers(context, {
    orgId,
    userIds: [userId],
    category: 'wallet',
    title: { en: 'Your red packet expired', zh: '你的红包已过期' },
    body: { en: 'What was left is back in your wallet.', zh: '剩余金额已退回你的钱包。' },
    path: `red-packets/${id}`,
  });
}

/** Refunds every packet that is past `expiresAt`, however long ago, each in its own transaction. */
export async function refundExpiredPackets(serverContext: ServerContext): Promise<void> {
  const packets = await serverContext.db
    .selectFrom('redPackets')
    .select('id')
    .where(HAS_UNCLAIMED_SHARES)
    .where('expiresAt', '<=', serverContext.clock.now().toISOString())
    .execute();

  for (const { id } of packets) {
    await runInTransaction(serverContext, (context) => refundPacket(context, id));
  }
}
