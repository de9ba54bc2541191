import { expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import { requireMemberContext } from '../../src/http/authorization.js';
import { addCustomers } from '../../src/modules/customers/bulkInsert.js';
import { listFieldValues } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function buildContacts(count) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Contact ${index}`,
    phone: `+1415${5_550_000 + index}`,
  }));
}

async function importContacts({ org, member }, contacts) {
  return (await member.post(`${org.path}/contact-imports`, { contacts })).body;
}

function listCustomerValues({ org, member }, fieldName) {
  return listFieldValues(member, `${org.path}/customers`, fieldName, { limit: 200 });
}

it('leaves 50 customers after the same 50 contacts are imported twice', async () => {
  const fixture = await createOrgWithMembers(server);
  await importContacts(fixture, buildContacts(50));

  const result = await importContacts(fixture, buildContacts(50));

  expect(result).toEqual({ addedCount: 0, skippedCount: 50 });
  expect(await listCustomerValues(fixture, 'id')).toHaveLength(50);
});

it("keeps the first of the contacts whose numbers are equal in the org's region", async () => {
  const fixture = await createOrgWithMembers(server, { regionCode: 'GB' });

  await importContacts(fixture, [
    { name: 'National', phone: '020 7946 0958' },
    { name: 'International', phone: '+44 20 7946 0958' },
  ]);

  expect(await listCustomerValues(fixture, 'name')).toEqual(['National']);
});

it.each([
  [null, null, 2],
  ['unknown', 'unknown', 2],
  ['1-800-FLOWERS', '1-800-CARTONS', 2],
  ['415 555 0142 ext. 1', '415 555 0142 ext. 2', 2],
  ['415 555 0142 ext. 1', '+14155550142 x1', 1],
  ['12-34', '12 34', 1],
])('for the numbers %j and %j adds %i', async (firstPhone, secondPhone, expectedCount) => {
  const fixture = await createOrgWithMembers(server, { regionCode: 'US' });
  const contacts = [firstPhone, secondPhone].map((phone) => ({ name: 'Sam', phone }));

  expect((await importContacts(fixture, contacts)).addedCount).toBe(expectedCount);
});

it('keeps a number that cannot be parsed as typed', async () => {
  const fixture = await createOrgWithMembers(server);

  await importContacts(fixture, [{ name: 'Sam', phone: 'Desk 12-34' }]);

  expect(await listCustomerValues(fixture, 'phone')).toEqual(['Desk 12-34']);
});

it('adds each contact once when imports in opposite orders overlap', async () => {
  const fixture = await createOrgWithMembers(server);
  const contacts = buildContacts(200);

  const results = await Promise.all([
    importContacts(fixture, contacts),
    importContacts(fixture, contacts.toReversed()),
  ]);

  expect(results[0].addedCount + results[1].addedCount).toBe(200);
});

it('refuses more than 20,000 contacts', async () => {
  const fixture = await createOrgWithMembers(server);

  const problem = await importContacts(fixture, buildContacts(20_001));

  expect(problem).toMatchObject({ status: 400, detail: expect.stringContaining('20000') });
});

it('skips a duplicate in a later batch', async () => {
  const { org, member } = await createOrgWithMembers(server);
  const memberContext = await requireMemberContext(
    { ...server.context, userId: member.id },
    org.id,
  );
  const customers = [...buildContacts(1001), ...buildContacts(1)];

  const result = await runInTransaction(memberContext, (context) =>
    addCustomers(context, customers),
  );

  expect(result).toEqual({ addedCount: 1001, skippedCount: 1 });
});
