import { describe, expect, it } from 'vitest';
import { createOrgWithGroup } from '../support/chat.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createConfirmedPayment,
  createPacket,
  createTransfer,
  listEntries,
  postClaim,
} from '../support/wallet.js';

const server = setUpTestServer();

/** `member` has entries of 1, 2 and 3 cents in January, and of 4 and 5 cents in February. */
async function createOrgWithLedger() {
  const { org, admin, member, otherMember, group } = await createOrgWithGroup(server);
  await createConfirmedPayment(org, member, admin, 1);
  await createConfirmedPayment(org, admin, member, 2);
  await createTransfer(org, member, admin, { amountCents: 3 });
  server.clock.setTime('2027-02-01T02:00:00Z');
  const transfer = await createTransfer(org, admin, member, { amountCents: 4 });
  const packet = await createPacket(member, group, { totalCents: 5 });
  return { org, admin, member, otherMember, transfer, packet };
}

describe('entries', () => {
  it.each([
    [{}, [5, 4, 3, 2, 1]],
    [{ scope: 'waiting' }, [4]],
    [{ category: 'packet' }, [5]],
    [{ direction: 'in' }, [4, 2]],
    [{ state: 'pending' }, [4, 3]],
    [{ month: '2027-01' }, [3, 2, 1]],
    [{ month: '2027-02', timeZone: 'America/New_York' }, []],
  ])('filters by %o', async (query, expectedAmounts) => {
    const { org, member } = await createOrgWithLedger();

    const entries = await listEntries(org, member, query);

    expect(entries.map((entry) => entry.amountCents)).toEqual(expectedAmounts);
  });

  it('continues from a cursor between entries with the same time', async () => {
    const { org, member } = await createOrgWithLedger();
    const { body } = await member.get(`${org.path}/ledger-entries`).query({ limit: 3 });

    const entries = await listEntries(org, member, { cursor: body.nextCursor });

    expect(entries.map((entry) => entry.amountCents)).toEqual([2, 1]);
  });

  it('returns the caller’s own side for a transfer id', async () => {
    const { member, transfer } = await createOrgWithLedger();

    expect((await member.get(transfer.path)).body).toMatchObject({
      userId: member.id,
      direction: 'in',
    });
  });

  it('returns 404 to a third party', async () => {
    const { otherMember, transfer } = await createOrgWithLedger();

    expect((await otherMember.get(transfer.path)).status).toBe(404);
  });
});

it('totals the confirmed entries of each of 6 months', async () => {
  const { org, member } = await createOrgWithLedger();

  const { body } = await member
    .get(`${org.path}/wallet/monthly-totals`)
    .query({ lastMonth: '2027-02' });

  expect(body.months.map((total) => [total.month, total.inflowCents, total.outflowCents])).toEqual([
    ['2026-09', 0, 0],
    ['2026-10', 0, 0],
    ['2026-11', 0, 0],
    ['2026-12', 0, 0],
    ['2027-01', 2, 1],
    ['2027-02', 0, 5],
  ]);
});

it('refuses a change of currency once an entry exists', async () => {
  const { org, admin, member, otherMember } = await createOrgWithMembers(server);
  await createTransfer(org, member, otherMember);

  const { body } = await admin.patch(org.path, { currencyCode: 'JPY' });

  expect(body).toMatchObject({ status: 409, code: 'currency_locked' });
});

it('deletes transfers, collections, packets and salaries with their org', async () => {
  const { org, admin, member, packet } = await createOrgWithLedger();
  await postClaim(admin, packet).expect(201);
  await admin
    .post(`${org.path}/collections`, { payerIds: [member.id], amountCents: 1 })
    .expect(201);
  await admin
    .post(`${org.path}/salary-slips`, { userId: member.id, month: '2027-01', grossCents: 1 })
    .expect(201);
  await admin.post(`${org.path}/payroll-months/2027-01/publication`).expect(200);

  await admin.delete(org.path).query({ name: org.name }).expect(204);

  expect(
    await server.db.selectFrom('ledgerEntries').select('id').where('orgId', '=', org.id).execute(),
  ).toEqual([]);
});
