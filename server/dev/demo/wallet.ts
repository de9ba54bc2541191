import { addMilliseconds, DAY_MS } from '../../src/clock.js';
import type { ServerContext } from '../../src/context.js';
import { createCollection } from '../../src/modules/wallet/collections.js';
import type { LedgerEntry, NewTransfer } from '../../src/modules/wallet/schemas.js';
import { createTransfer, setTransferState } from '../../src/modules/wallet/transfers.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import type { DemoOrg, DemoPerson } from './people.js';

type DemoTransfer = [
  org: DemoOrg,
  initiator: DemoPerson,
  kind: NewTransfer['kind'],
  counterparty: DemoPerson,
  amountCents: number,
  memo: string,
  daysAgo: number,
  state: LedgerEntry['state'],
];

const DECISION_DELAY_MINUTES = 25;

const TRANSFERS: DemoTransfer[] = [
  ['company', 'maya', 'pay', 'ivy', 64_000, 'Offsite cabin', 128, 'confirmed'],
  ['company', 'omar', 'collect', 'maya', 118_000, 'Trade fair flights', 96, 'confirmed'],
  ['company', 'maya', 'pay', 'daniel', 45_000, 'Second-hand bike', 63, 'confirmed'],
  ['company', 'maya', 'collect', 'jonas', 3200, 'Parking', 41, 'declined'],
  ['company', 'sofia', 'collect', 'maya', 92_500, 'Ski weekend', 27, 'confirmed'],
  ['company', 'maya', 'pay', 'ana', 1500, 'Coffee beans', 12, 'cancelled'],
  ['company', 'leo', 'pay', 'wei', 4200, 'Concert ticket', 6, 'confirmed'],
  ['company', 'maya', 'pay', 'priya', 2000, 'Taxi', 3, 'confirmed'],
  ['company', 'leo', 'pay', 'maya', 1800, 'Team lunch', 0.04, 'pending'],
  ['school', 'hannah', 'collect', 'maya', 1200, 'Museum trip', 1, 'pending'],
  ['family', 'maya', 'pay', 'lily', 1000, 'Pocket money', 5, 'confirmed'],
  ['family', 'david', 'pay', 'maya', 6450, 'Groceries', 2, 'confirmed'],
];

const DINNER_PAYERS: DemoPerson[] = ['leo', 'sofia', 'wei', 'omar', 'ana'];
const DINNER_PAID_COUNT = 3;

async function seedTransfer(context: ServerContext, transfer: DemoTransfer): Promise<void> {
  const [org, initiator, kind, counterparty, amountCents, memo, daysAgo, state] = transfer;
  const minutesAgo = daysAgo * MINUTES_PER_DAY;
  const { id } = await createTransfer(
    await createDemoContext(context, org, initiator, minutesAgo),
    {
      kind,
      counterpartyId: getDemoId(counterparty),
      amountCents,
      memo,
    },
  );
  if (state === 'pending') return;

  const actor = state === 'cancelled' ? initiator : counterparty;
  const decisionMinutesAgo = minutesAgo - DECISION_DELAY_MINUTES;
  const actorContext = await createDemoContext(context, org, actor, decisionMinutesAgo);
  await setTransferState(actorContext, id, state);
}

async function seedCollection(context: ServerContext): Promise<void> {
  const collectorContext = await createDemoContext(context, 'company', 'maya', 4 * MINUTES_PER_DAY);
  const { entries } = await createCollection(collectorContext, {
    payerIds: DINNER_PAYERS.map(getDemoId),
    amountCents: 21_600,
    mode: 'split',
    includesCollector: true,
    memo: 'Launch dinner',
  });

  for (const payer of DINNER_PAYERS.slice(0, DINNER_PAID_COUNT)) {
    const payerContext = await createDemoContext(context, 'company', payer, 3 * MINUTES_PER_DAY);
    const entry = entries.find(({ counterpartyId }) => counterpartyId === payerContext.userId);
    if (entry) await setTransferState(payerContext, entry.id, 'confirmed');
  }
}

export async function seedWallet(context: ServerContext): Promise<void> {
  for (const transfer of TRANSFERS) await seedTransfer(context, transfer);
  await seedCollection(context);

  // Only the wallet notifications of the last 2 days stay unread.
  await context.db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('category', '=', 'wallet')
    .where('createdAt', '<', addMilliseconds(context.clock.now(), -2 * DAY_MS))
    .execute();
}
