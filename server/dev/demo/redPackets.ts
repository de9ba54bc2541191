import type { ServerContext } from '../../src/context.js';
import { createConversation } from '../../src/modules/chat/conversations.js';
import { markConversationRead } from '../../src/modules/chat/readMarks.js';
import { refundExpiredPackets } from '../../src/modules/redPackets/refunds.js';
import type { NewRedPacket } from '../../src/modules/redPackets/schemas.js';
import { claimRedPacket, createRedPacket } from '../../src/modules/redPackets/service.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import type { DemoOrg, DemoPerson } from './people.js';

interface DemoPacket extends NewRedPacket {
  org: DemoOrg;
  sender: DemoPerson;
  claimants: DemoPerson[];
  minutesAgo: number;
}

async function seedPacket(
  context: ServerContext,
  { org, sender, claimants, minutesAgo, ...newPacket }: DemoPacket,
): Promise<void> {
  const senderContext = await createDemoContext(context, org, sender, minutesAgo);
  const { id } = await createRedPacket(senderContext, newPacket);
  for (const [index, person] of claimants.entries()) {
    await claimRedPacket(await createDemoContext(context, org, person, minutesAgo - index - 1), id);
  }
}

async function getGroupId({ db }: ServerContext, title: string): Promise<string> {
  const query = db.selectFrom('conversations').select('id').where('title', '=', title);
  return (await query.executeTakeFirstOrThrow()).id;
}

/** Uses a new group, because the card must not be older than the messages before it. */
async function seedExpiredPacket(context: ServerContext): Promise<void> {
  const minutesAgo = 6 * MINUTES_PER_DAY;
  const senderContext = await createDemoContext(context, 'company', 'maya', minutesAgo);
  const { id: conversationId, lastSequenceNumber } = await createConversation(senderContext, {
    kind: 'group',
    title: 'Office move',
    memberIds: [getDemoId('ivy'), getDemoId('daniel'), getDemoId('noor')],
  });
  await seedPacket(context, {
    org: 'company',
    sender: 'maya',
    claimants: ['ivy', 'daniel'],
    minutesAgo,
    conversationId,
    totalCents: 3000,
    count: 3,
    mode: 'even',
    greeting: 'Thanks for carrying boxes!',
  });

  const expiryMinutesAgo = minutesAgo - MINUTES_PER_DAY;
  const expiryContext = await createDemoContext(context, 'company', 'maya', expiryMinutesAgo);
  await refundExpiredPackets(expiryContext);
  const sequenceNumber = lastSequenceNumber + 1;
  await markConversationRead(expiryContext, { conversationId, sequenceNumber });
}

export async function seedRedPackets(context: ServerContext): Promise<void> {
  await seedExpiredPacket(context);
  await seedPacket(context, {
    org: 'company',
    sender: 'omar',
    claimants: ['jonas', 'maya', 'chloe', 'ivy'],
    minutesAgo: 52,
    conversationId: await getGroupId(context, 'Everyone'),
    totalCents: 2000,
    count: 4,
    mode: 'random',
    greeting: 'Coffee is on me',
  });
  await seedPacket(context, {
    org: 'company',
    sender: 'wei',
    claimants: ['ana', 'priya', 'daniel', 'noor'],
    minutesAgo: 45,
    conversationId: await getGroupId(context, 'Everyone'),
    totalCents: 8800,
    count: 8,
    mode: 'random',
    greeting: 'Good luck, team!',
  });
  await seedPacket(context, {
    org: 'family',
    sender: 'meihua',
    claimants: ['lily'],
    minutesAgo: 120,
    conversationId: await getGroupId(context, 'Home'),
    totalCents: 6600,
    count: 3,
    mode: 'even',
    greeting: '平安喜乐',
  });
}
