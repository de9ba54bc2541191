import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { MemberContext, ServerContext } from '../../context.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import { postMessage } from '../chat/service.js';
import { filterActiveMemberIds } from '../members/activeMemberIds.js';
import { lockOrgForShare } from '../orgs/orgLock.js';
import { splitAmountEvenly } from '../wallet/amounts.js';
import { addLedgerEntries } from '../wallet/service.js';
import { getRedPacket, lockRedPacket } from './queries.js';
import type { ClaimResult, NewRedPacket, RedPacket, RedPacketDetail } from './schemas.js';
import { splitAmountRandomly } from './shares.js';

const PACKET_LIFETIME_MS = DAY_MS;

const REFUSAL_CODES = {
  claimed: 'packet_already_claimed',
  exhausted: 'packet_exhausted',
  expired: 'packet_expired',
};

/** Publishes to the participants who can read the packet's chat card. */
export async function publishPacketChange(
  context: ServerContext,
  { id, orgId }: Pick<RedPacket, 'id' | 'orgId'>,
): Promise<void> {
  const readers = await context.db
    .selectFrom('redPackets')
    .innerJoin('participants', 'participants.conversationId', 'redPackets.conversationId')
    .select('userId')
    .where('id', '=', id)
    .whereRef('firstSequenceNumber', '<=', 'sequenceNumber')
    .execute();
  const readerIds = readers.map((reader) => reader.userId);
  const recipientIds = await filterActiveMemberIds(context, orgId, readerIds);
  publishResourceChange(context, recipientIds, { orgId, resource: 'red-packets', id });
}

export async function createRedPacket(
  callerContext: MemberContext,
  { id = randomUUID(), ...content }: NewRedPacket,
): Promise<RedPacketDetail> {
  const { conversationId, totalCents, count, mode, greeting } = content;
  if (totalCents < count) {
    const detail = `Expected at least count (${count}), received ${totalCents}`;
    throw new InvalidFieldError('totalCents', 'total_too_small', detail);
  }

  const context = await lockOrgForShare(callerContext);
  const { orgId, userId } = context;
  const { sequenceNumber } = await postMessage(context, {
    conversationId,
    text: greeting,
    card: { kind: 'red_packet', redPacketId: id },
  });

  const splitAmount = mode === 'even' ? splitAmountEvenly : splitAmountRandomly;
  const createdAt = context.clock.now();
  await context.db
    .insertInto('redPackets')
    .values({
      ...content,
      id,
      orgId,
      sequenceNumber,
      senderId: userId,
      shares: splitAmount(totalCents, count),
      createdAt,
      expiresAt: addMilliseconds(createdAt, PACKET_LIFETIME_MS),
    })
    .execute();
  await addLedgerEntries(context, orgId, [
    {
      userId,
      kind: 'packet_sent',
      direction: 'out',
      amountCents: totalCents,
      memo: greeting,
      redPacketId: id,
    },
  ]);
  await publishPacketChange(context, { id, orgId });
  return getRedPacket(context, id);
}

export async function claimRedPacket(
  callerContext: MemberContext,
  id: string,
): Promise<ClaimResult> {
  const context = await lockOrgForShare(callerContext);
  // The row lock serializes claims with each other and with the refund.
  const packet = await lockRedPacket(context, id);
  if (packet.status !== 'claimable') {
    const detail = `Expected status "claimable", found "${packet.status}"`;
    throw new ConflictError(REFUSAL_CODES[packet.status], detail);
  }

  const { amountCents } = await context.db
    .updateTable('redPackets')
    .set({ claimedCount: packet.claimedCount + 1 })
    .where('id', '=', id)
    // PostgreSQL arrays start at index 1.
    .returning(sql<number>`shares[claimed_count]`.as('amountCents'))
    .executeTakeFirstOrThrow();
  await addLedgerEntries(context, context.orgId, [
    {
      userId: context.userId,
      kind: 'packet_claimed',
      direction: 'in',
      amountCents,
      counterpartyId: packet.senderId,
      memo: packet.greeting,
      redPacketId: id,
    },
  ]);
  await publishPacketChange(context, packet);
  return { amountCents };
}
