import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock.js';
import { createOrgWithGroup } from '../support/chat.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createPacket,
  createTransfer,
  listBalances,
  postClaim,
  sumAmounts,
} from '../support/wallet.js';

const server = setUpTestServer();

const OPERATIONS = {
  async createTransfer({ org, users }, { userIndex, kind, amountCents, state }) {
    const initiator = users[userIndex];
    const counterparty = users[(userIndex + 1) % users.length];
    const transfer = await createTransfer(org, initiator, counterparty, { kind, amountCents });
    if (state === 'pending') return;
    await (state === 'cancelled' ? initiator : counterparty)
      .patch(transfer.path, { state })
      .expect(200);
  },
  async createPacket({ users, group, packets }, { userIndex, amountCents, count, mode }) {
    packets.push(
      await createPacket(users[userIndex], group, { totalCents: amountCents, count, mode }),
    );
  },
  async claimPackets({ users, packets }, { userIndex }) {
    const responses = await Promise.all(
      packets.map((packet) => postClaim(users[userIndex], packet)),
    );
    for (const { status } of responses) expect([201, 409]).toContain(status);
  },
  advanceTime: () => server.clock.advanceTime(13 * HOUR_MS),
  refundPackets: () => server.runScheduledJob('refund_expired_packets'),
};

const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  userIndex: fc.nat(2),
  amountCents: fc.integer({ min: 4, max: 100_000 }),
  kind: fc.constantFrom('pay', 'collect'),
  state: fc.constantFrom('pending', 'confirmed', 'declined', 'cancelled'),
  count: fc.integer({ min: 1, max: 4 }),
  mode: fc.constantFrom('random', 'even'),
});

async function listUnclaimedShares(org) {
  const packets = await server.db
    .selectFrom('redPackets')
    .select(['shares', 'claimedCount'])
    .where('orgId', '=', org.id)
    .where('isRefunded', '=', false)
    .execute();
  // pg returns the elements of a bigint[] as strings.
  return packets.flatMap((packet) => packet.shares.slice(packet.claimedCount).map(Number));
}

it('keeps the sum of all balances and unclaimed shares at 0', async () => {
  const sequenceArbitrary = fc.array(operationArbitrary, { minLength: 20, maxLength: 30 });
  const property = fc.asyncProperty(sequenceArbitrary, async (operations) => {
    const { org, admin, member, otherMember, group } = await createOrgWithGroup(server);
    await admin.post(`${group.path}/members`, { memberIds: [otherMember.id] });
    const fixture = { org, group, users: [admin, member, otherMember], packets: [] };

    for (const operation of operations) await OPERATIONS[operation.name](fixture, operation);

    const balances = await listBalances(org, fixture.users);
    expect(sumAmounts([...balances, ...(await listUnclaimedShares(org))])).toBe(0);
  });

  await fc.assert(property, { seed: 20270104, numRuns: 10, endOnFailure: true });
});
