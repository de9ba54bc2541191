import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { listNotificationTitles } from '../support/affairs.js';
import { createOrgWithGroup, listMessages } from '../support/chat.js';
import { connectSocket } from '../support/clients.js';
import { listFieldValues } from '../support/hr.js';
import { addMember } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createPacket,
  getBalance,
  listBalances,
  listChangedResources,
  listEntries,
  postClaim,
  postPacket,
  sumAmounts,
} from '../support/wallet.js';

const server = setUpTestServer();

/** `admin` sends 100 cents in 3 even shares to a group that has `member` but not `otherMember`. */
async function createOrgWithPacket(fields) {
  const fixture = await createOrgWithGroup(server);
  return { ...fixture, packet: await createPacket(fixture.admin, fixture.group, fields) };
}

function runRefundJob() {
  return server.runScheduledJob('refund_expired_packets');
}

async function listRefundAmounts(org, user) {
  const entries = await listEntries(org, user);
  return entries.filter(({ kind }) => kind === 'packet_refund').map((entry) => entry.amountCents);
}

describe('creation', () => {
  it('posts a card in the conversation', async () => {
    const { member, group, packet } = await createOrgWithPacket({ greeting: 'Good luck' });

    expect(await listMessages(member, group)).toMatchObject([
      { kind: 'red_packet', text: 'Good luck', card: { redPacketId: packet.id } },
    ]);
  });

  it('debits the total from the sender', async () => {
    const { org, admin } = await createOrgWithPacket();

    expect(await getBalance(org, admin)).toBe(-100);
  });

  it('has no effect when an id is repeated', async () => {
    const { org, admin, group, packet } = await createOrgWithPacket();

    const { body } = await postPacket(admin, group, { id: packet.id });

    expect(body.code).toBe('already_exists');
    expect(await getBalance(org, admin)).toBe(-100);
    expect(await listMessages(admin, group)).toHaveLength(1);
  });

  it.each([{ totalCents: 2 }, { count: 0 }, { totalCents: 500, count: 101 }, { totalCents: 1e20 }])(
    'returns 400 for %o',
    async (fields) => {
      const { admin, group } = await createOrgWithGroup(server);

      expect((await postPacket(admin, group, fields)).status).toBe(400);
    },
  );

  it('returns 404 when the sender is not a participant', async () => {
    const { otherMember, group } = await createOrgWithGroup(server);

    expect((await postPacket(otherMember, group)).status).toBe(404);
  });
});

describe('claims', () => {
  it('credits the next share', async () => {
    const { org, member, packet } = await createOrgWithPacket();

    expect((await postClaim(member, packet)).body).toEqual({ amountCents: 34 });
    expect(await getBalance(org, member)).toBe(34);
  });

  it('lists the claims, the sender’s included, and marks the largest', async () => {
    const { admin, member, packet } = await createOrgWithPacket();
    await postClaim(member, packet);
    await postClaim(admin, packet);

    expect((await member.get(packet.path)).body.claims).toMatchObject([
      { user: { id: member.id }, amountCents: 34, isLargest: true },
      { user: { id: admin.id }, amountCents: 33, isLargest: false },
    ]);
  });

  it('does not reveal the shares to the sender', async () => {
    const { packet } = await createOrgWithPacket({ mode: 'random' });

    expect(Object.values(packet).filter(Array.isArray)).toEqual([[]]);
  });

  it('returns packet_already_claimed for a second claim', async () => {
    const { member, packet } = await createOrgWithPacket();
    await postClaim(member, packet);

    expect((await postClaim(member, packet)).body).toMatchObject({
      status: 409,
      code: 'packet_already_claimed',
    });
  });

  it('returns packet_exhausted when no share is left', async () => {
    const { admin, member, packet } = await createOrgWithPacket({ count: 1 });
    await postClaim(admin, packet);

    expect((await postClaim(member, packet)).body).toMatchObject({
      status: 409,
      code: 'packet_exhausted',
    });
  });

  it('returns packet_expired after 24 hours, before the refund job has run', async () => {
    const { member, packet } = await createOrgWithPacket();
    server.clock.advanceTime(DAY_MS);

    expect((await postClaim(member, packet)).body).toMatchObject({
      status: 409,
      code: 'packet_expired',
    });
  });

  it('returns 404 to a member outside the conversation', async () => {
    const { otherMember, packet } = await createOrgWithPacket();

    expect((await postClaim(otherMember, packet)).status).toBe(404);
  });

  it('returns 404 to a participant who joined after the packet was sent', async () => {
    const { admin, otherMember, group, packet } = await createOrgWithPacket();
    await admin.post(`${group.path}/members`, { memberIds: [otherMember.id] });
    await otherMember.get(group.path).expect(200);

    expect((await postClaim(otherMember, packet)).status).toBe(404);
  });

  it('pays exactly the total when 8 participants each claim twice in parallel', async () => {
    const { org, admin, group } = await createOrgWithGroup(server);
    const users = await Promise.all(
      Array.from({ length: 8 }, () => addMember(server, org, 'Claimant')),
    );
    await admin.post(`${group.path}/members`, { memberIds: users.map((user) => user.id) });
    const packet = await createPacket(admin, group, { mode: 'random', count: 5 });

    const responses = await Promise.all(
      users.flatMap((user) => [postClaim(user, packet), postClaim(user, packet)]),
    );

    const balances = await listBalances(org, users);
    expect(responses.filter((response) => response.status === 409)).toHaveLength(11);
    expect(balances.filter((balance) => balance > 0)).toHaveLength(5);
    expect(sumAmounts(balances)).toBe(100);
  });

  it('publishes a change to the participants only', async () => {
    const { admin, member, otherMember, packet } = await createOrgWithPacket();
    const [senderSocket, otherSocket] = await Promise.all([admin, otherMember].map(connectSocket));

    await postClaim(member, packet);

    await expect.poll(() => listChangedResources(senderSocket)).toContain('red-packets');
    expect(await listChangedResources(otherSocket)).not.toContain('red-packets');
  });

  it('lists only the packets that the caller can still open', async () => {
    const { org, admin, member, group } = await createOrgWithPacket({ greeting: 'Expired' });
    server.clock.advanceTime(DAY_MS);
    await postClaim(member, await createPacket(admin, group, { greeting: 'Claimed' }));
    await postClaim(admin, await createPacket(admin, group, { greeting: 'Exhausted', count: 1 }));
    await createPacket(admin, group, { greeting: 'Claimable' });

    expect(await listFieldValues(member, `${org.path}/red-packets`, 'greeting')).toEqual([
      'Claimable',
    ]);
  });
});

describe('refund job', () => {
  it.each([
    [DAY_MS - 1, []],
    [DAY_MS, [66]],
    [10 * DAY_MS, [66]],
  ])(
    'refunds the remainder when it first runs after %i ms: %j',
    async (delayMs, expectedAmounts) => {
      const { org, admin, member, packet } = await createOrgWithPacket();
      await postClaim(member, packet);
      server.clock.advanceTime(delayMs);

      await runRefundJob();

      expect(await listRefundAmounts(org, admin)).toEqual(expectedAmounts);
    },
  );

  it('writes one entry when it runs in parallel and again later', async () => {
    const { org, admin } = await createOrgWithPacket();
    server.clock.advanceTime(DAY_MS);

    await Promise.all([runRefundJob(), runRefundJob()]);
    await runRefundJob();

    expect(await listRefundAmounts(org, admin)).toEqual([100]);
  });

  it('writes no entry for a fully claimed packet', async () => {
    const { org, admin, member, packet } = await createOrgWithPacket({ count: 1 });
    await postClaim(member, packet);
    server.clock.advanceTime(DAY_MS);

    await runRefundJob();

    expect(await listRefundAmounts(org, admin)).toEqual([]);
  });

  it('notifies the sender', async () => {
    const { admin } = await createOrgWithPacket();
    server.clock.advanceTime(DAY_MS);

    await runRefundJob();

    expect(await listNotificationTitles(admin)).toContain('Your red packet expired');
  });

  it('keeps a refunded packet expired when the clock moves back', async () => {
    const { member, packet } = await createOrgWithPacket();
    server.clock.advanceTime(DAY_MS);
    await runRefundJob();

    server.clock.advanceTime(-1000);

    expect((await postClaim(member, packet)).body.code).toBe('packet_expired');
  });
});
