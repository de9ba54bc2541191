import { buildPage, ORG, ORG_PATH, PEER, USER } from './fixtures';
import { createTestApp } from './testApp';

export const PAYMENT_REQUEST = {
  id: 'entry-1',
  orgId: ORG.id,
  userId: USER.id,
  kind: 'collect',
  direction: 'out',
  amountCents: 1800,
  counterpartyId: PEER.id,
  counterparty: PEER,
  memo: 'Team lunch',
  at: USER.createdAt,
  state: 'pending',
  closedAt: null,
  transferId: 'entry-0',
  collectionId: null,
  redPacketId: null,
  salaryMonth: null,
  isAdjustment: false,
  canDecide: true,
  canCancel: false,
};

export const PACKET = {
  id: 'packet-1',
  orgId: ORG.id,
  senderId: PEER.id,
  sender: PEER,
  totalCents: 1000,
  count: 3,
  claimedCount: 0,
  mode: 'random',
  greeting: '',
  status: 'claimable',
  expiresAt: '2027-01-09T09:00:00.000Z',
  claims: [],
  refundedCents: 0,
};

export const SLIP = {
  id: 'slip-1',
  orgId: ORG.id,
  userId: PEER.id,
  user: PEER,
  month: '2027-01',
  grossCents: 500_000,
  deductionsCents: 80_000,
  netCents: 420_000,
  grossItems: [],
  deductionItems: [],
  publishedAt: null,
  correctedAt: null,
};

/** A test app whose server has `PAYMENT_REQUEST`, `PACKET` and `SLIP`. */
export function createWalletApp(org = {}) {
  const app = createTestApp({ org });
  const payrollMonth = { ...SLIP, slipCount: 1, draftCount: 1, previousMonth: null };
  const responses = {
    wallet: { balanceCents: -2000, salaryCents: 0 },
    'ledger-entries': buildPage([PAYMENT_REQUEST]),
    collections: buildPage([]),
    'red-packets': buildPage([PACKET]),
    [`red-packets/${PACKET.id}`]: PACKET,
    payroll: { latestMonth: payrollMonth },
    [`payroll-months/${SLIP.month}`]: payrollMonth,
    [`payroll-months/${SLIP.month}/slips`]: buildPage([SLIP]),
    [`salary-slips/${SLIP.id}`]: SLIP,
  };
  for (const [path, body] of Object.entries(responses)) {
    app.api.setResponse(`GET ${ORG_PATH}/${path}`, body);
  }
  return app;
}
