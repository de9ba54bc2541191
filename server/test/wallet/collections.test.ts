import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listNotificationTitles } from '../support/affairs.js';
import { listFieldValues } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import { listEntries } from '../support/wallet.js';

const server = setUpTestServer();

function postCollection({ org, admin, member, otherMember }, fields = {}) {
  const collection = { payerIds: [member.id, otherMember.id], amountCents: 101, ...fields };
  return admin.post(`${org.path}/collections`, collection);
}

/** A collection by `admin`, which `member` has paid and `otherMember` has not. */
async function createPartlyPaidCollection() {
  const fixture = await createOrgWithMembers(server);
  const { org, member } = fixture;
  const { body } = await postCollection(fixture).expect(201);
  await member
    .patch(`${org.path}/ledger-entries/${body.entries[0].id}`, { state: 'confirmed' })
    .expect(200);
  return { ...fixture, collection: { ...body, path: `${org.path}/collections/${body.id}` } };
}

it.each([
  [{ mode: 'each' }, [101, 101]],
  [{ mode: 'split' }, [51, 50]],
  [{ mode: 'split', includesCollector: true }, [34, 33]],
])('divides 101 cents with %o into %j', async (fields, expectedAmounts) => {
  const { body } = await postCollection(await createOrgWithMembers(server), fields);

  expect(body.entries.map((entry) => entry.amountCents)).toEqual(expectedAmounts);
});

it('returns 400 when a share would be 0', async () => {
  const { body } = await postCollection(await createOrgWithMembers(server), {
    mode: 'split',
    amountCents: 1,
  });

  expect(body).toMatchObject({ status: 400, code: 'total_too_small' });
});

it('sends no second request when an id is repeated', async () => {
  const fixture = await createOrgWithMembers(server);
  const id = randomUUID();
  await postCollection(fixture, { id }).expect(201);

  const { body } = await postCollection(fixture, { id });

  expect(body.code).toBe('already_exists');
  expect(await listEntries(fixture.org, fixture.member)).toHaveLength(1);
});

it('shows the collector who has paid', async () => {
  const { admin, member, otherMember, collection } = await createPartlyPaidCollection();

  expect((await admin.get(collection.path)).body).toMatchObject({
    requestedCents: 202,
    paidCents: 101,
    paidCount: 1,
    pendingCount: 1,
    entries: [
      { counterpartyId: member.id, state: 'confirmed' },
      { counterpartyId: otherMember.id, state: 'pending' },
    ],
  });
});

it('returns 404 to a payer', async () => {
  const { member, collection } = await createPartlyPaidCollection();

  expect((await member.get(collection.path)).status).toBe(404);
});

it('reminds only the payers whose request is pending', async () => {
  const { admin, member, otherMember, collection } = await createPartlyPaidCollection();

  await admin.post(`${collection.path}/reminders`).expect(204);

  expect(await listNotificationTitles(otherMember)).toContain('Ada Admin reminds you to pay');
  expect(await listNotificationTitles(member)).not.toContain('Ada Admin reminds you to pay');
});

it.each([
  [59, 429],
  [60, 204],
])('answers a second reminder after %i minutes with %i', async (minuteCount, expectedStatus) => {
  const { admin, collection } = await createPartlyPaidCollection();
  await admin.post(`${collection.path}/reminders`);
  server.clock.advanceTime(minuteCount * 60_000);

  expect((await admin.post(`${collection.path}/reminders`)).status).toBe(expectedStatus);
});

it('cancels only the pending requests', async () => {
  const { admin, collection } = await createPartlyPaidCollection();

  await admin.post(`${collection.path}/cancellation`).expect(204);

  const { body } = await admin.get(collection.path);
  expect(body.entries.map((entry) => entry.state)).toEqual(['confirmed', 'cancelled']);
});

it('lists only the collections that have a pending request', async () => {
  const fixture = await createPartlyPaidCollection();
  const { org, admin, collection } = fixture;
  await postCollection(fixture, { memo: 'Dues' });
  await admin.post(`${collection.path}/cancellation`);

  expect(await listFieldValues(admin, `${org.path}/collections`, 'memo')).toEqual(['Dues']);
});
