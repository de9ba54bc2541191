import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listNotificationTitles } from '../support/affairs.js';
import { connectSocket } from '../support/clients.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createTransfer,
  listBalances,
  listChangedResources,
  listEntries,
} from '../support/wallet.js';

const server = setUpTestServer();

async function createOrgWithTransfer(fields, orgFields) {
  const { org, admin, member, otherMember } = await createOrgWithMembers(server, orgFields);
  const transfer = await createTransfer(org, member, otherMember, fields);
  return { org, admin, initiator: member, counterparty: otherMember, transfer };
}

async function listStates(org, users) {
  const ledgers = await Promise.all(users.map((user) => listEntries(org, user)));
  return ledgers.flat().map((entry) => entry.state);
}

function postPayment({ org, member, otherMember }, fields = {}) {
  const payment = { kind: 'pay', counterpartyId: otherMember.id, amountCents: 100, ...fields };
  return member.post(`${org.path}/ledger-entries`, payment);
}

describe('creation', () => {
  it('writes a pending entry for each party', async () => {
    const { org, initiator, counterparty } = await createOrgWithTransfer();

    expect(await listEntries(org, initiator)).toMatchObject([
      { state: 'pending', direction: 'out', amountCents: 1999, canCancel: true, canDecide: false },
    ]);
    expect(await listEntries(org, counterparty)).toMatchObject([
      { state: 'pending', direction: 'in', amountCents: 1999, canCancel: false, canDecide: true },
    ]);
  });

  it('leaves the balances unchanged', async () => {
    const { org, initiator, counterparty } = await createOrgWithTransfer();

    expect(await listBalances(org, [initiator, counterparty])).toEqual([0, 0]);
  });

  it.each([
    ['USD', '$19.99 · Taxi'],
    ['JPY', '¥1,999 · Taxi'],
    ['KWD', 'KWD\u00a01.999 · Taxi'],
  ])('notifies the counterparty of the amount in %s', async (currencyCode, expectedBody) => {
    const { counterparty, transfer } = await createOrgWithTransfer(
      { memo: 'Taxi' },
      { currencyCode },
    );

    const { body } = await counterparty.get('/me/notifications');

    expect(body.items).toMatchObject([
      { title: { en: 'Ben Member paid you' }, body: { en: expectedBody }, link: transfer.path },
    ]);
  });

  it('stores one transfer for parallel requests with the same id', async () => {
    const fixture = await createOrgWithMembers(server);
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postPayment(fixture, { id })));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
    expect(await listEntries(fixture.org, fixture.otherMember)).toHaveLength(1);
  });

  it.each([
    { amountCents: 0 },
    { amountCents: -1 },
    { amountCents: 19.99 },
    { amountCents: 100_000_000_000 },
    { kind: 'salary' },
    { memo: 'a\0' },
  ])('returns 400 for %o', async (fields) => {
    expect((await postPayment(await createOrgWithMembers(server), fields)).status).toBe(400);
  });

  it('returns 400 when the counterparty is the caller', async () => {
    const fixture = await createOrgWithMembers(server);

    expect((await postPayment(fixture, { counterpartyId: fixture.member.id })).status).toBe(400);
  });

  it('returns 404 when the counterparty is in another org', async () => {
    const fixture = await createOrgWithMembers(server);
    const { member } = await createOrgWithMembers(server);

    expect((await postPayment(fixture, { counterpartyId: member.id })).status).toBe(404);
  });
});

describe('state changes', () => {
  it.each([
    ['pay', [-1999, 1999]],
    ['collect', [1999, -1999]],
  ])('moves the amount when a transfer of kind %s is confirmed', async (kind, expectedBalances) => {
    const { org, initiator, counterparty, transfer } = await createOrgWithTransfer({ kind });

    await counterparty.patch(transfer.path, { state: 'confirmed' }).expect(200);

    expect(await listBalances(org, [initiator, counterparty])).toEqual(expectedBalances);
  });

  it.each([
    ['counterparty', 'declined'],
    ['initiator', 'cancelled'],
  ])('lets the %s set both sides to %s without moving the amount', async (party, state) => {
    const fixture = await createOrgWithTransfer();
    const { org, initiator, counterparty, transfer } = fixture;

    await fixture[party].patch(transfer.path, { state }).expect(200);

    expect(await listStates(org, [initiator, counterparty])).toEqual([state, state]);
    expect(await listBalances(org, [initiator, counterparty])).toEqual([0, 0]);
  });

  it.each([
    ['initiator', 'confirmed', 403],
    ['initiator', 'declined', 403],
    ['counterparty', 'cancelled', 403],
    ['admin', 'confirmed', 404],
  ])('refuses the %s the state %s with %i', async (party, state, expectedStatus) => {
    const fixture = await createOrgWithTransfer();

    const response = await fixture[party].patch(fixture.transfer.path, { state });

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 409 when a confirmed transfer is cancelled', async () => {
    const { initiator, counterparty, transfer } = await createOrgWithTransfer();
    await counterparty.patch(transfer.path, { state: 'confirmed' });

    const { body } = await initiator.patch(transfer.path, { state: 'cancelled' });

    expect(body).toMatchObject({ status: 409, code: 'entry_not_pending' });
  });

  it('rejects an SQL update of a confirmed entry', async () => {
    const { counterparty, transfer } = await createOrgWithTransfer();
    await counterparty.patch(transfer.path, { state: 'confirmed' });

    const update = server.db
      .updateTable('ledgerEntries')
      .set({ amountCents: 1 })
      .where('id', '=', transfer.id);

    await expect(update.execute()).rejects.toThrow('cannot change');
  });

  it('notifies both parties once when a confirmation is repeated', async () => {
    const { initiator, counterparty, transfer } = await createOrgWithTransfer();

    await counterparty.patch(transfer.path, { state: 'confirmed' }).expect(200);
    await counterparty.patch(transfer.path, { state: 'confirmed' }).expect(200);

    expect(await listNotificationTitles(initiator)).toEqual(['Cleo Member confirmed a payment']);
    expect(await listNotificationTitles(counterparty)).toEqual([
      'Ben Member paid you',
      'You confirmed a payment',
    ]);
  });

  it('applies only one of a parallel confirmation and cancellation', async () => {
    const { org, initiator, counterparty, transfer } = await createOrgWithTransfer();

    const responses = await Promise.all([
      counterparty.patch(transfer.path, { state: 'confirmed' }),
      initiator.patch(transfer.path, { state: 'cancelled' }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect(new Set(await listStates(org, [initiator, counterparty])).size).toBe(1);
  });

  it('publishes a change to the parties only', async () => {
    const { admin, initiator, counterparty, transfer } = await createOrgWithTransfer();
    const [initiatorSocket, adminSocket] = await Promise.all([initiator, admin].map(connectSocket));

    await counterparty.patch(transfer.path, { state: 'confirmed' });

    await expect.poll(() => listChangedResources(initiatorSocket)).toContain('wallet');
    expect(await listChangedResources(adminSocket)).not.toContain('wallet');
  });
});

describe('end of a membership', () => {
  it.each([
    ['initiator', 'counterparty'],
    ['counterparty', 'initiator'],
  ])('cancels a pending transfer when the %s leaves', async (leavingParty, remainingParty) => {
    const fixture = await createOrgWithTransfer();

    await fixture[leavingParty].delete(`${fixture.org.path}/membership`).expect(204);

    expect(await listStates(fixture.org, [fixture[remainingParty]])).toEqual(['cancelled']);
  });

  it('tells the remaining party why the transfer was cancelled', async () => {
    const { org, admin, initiator, counterparty } = await createOrgWithTransfer();

    await admin.delete(`${org.path}/members/${counterparty.id}`).expect(204);

    expect(await listNotificationTitles(initiator)).toEqual([
      'A payment was cancelled because Cleo Member left',
    ]);
  });

  it('keeps a confirmed transfer', async () => {
    const { org, initiator, counterparty, transfer } = await createOrgWithTransfer();
    await counterparty.patch(transfer.path, { state: 'confirmed' });

    await counterparty.delete(`${org.path}/membership`).expect(204);

    expect(await listStates(org, [initiator])).toEqual(['confirmed']);
  });

  it('leaves nothing pending when payments are created in parallel', async () => {
    const fixture = await createOrgWithMembers(server);
    const { org, member, otherMember } = fixture;

    await Promise.all([
      otherMember.delete(`${org.path}/membership`).expect(204),
      ...Array.from({ length: 8 }, () => postPayment(fixture)),
    ]);

    expect(await listStates(org, [member])).not.toContain('pending');
  });
});
