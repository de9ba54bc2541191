import { beforeEach, expect, it } from 'vitest';
import { createOrgWithCustomer, limitBook } from '../support/customers.js';
import {
  importFile,
  listRecords,
  previewFile,
  uploadSpreadsheet,
} from '../support/spreadsheets.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let fixture;

beforeEach(async () => {
  fixture = await createOrgWithCustomer(server);
});

function importCustomers(lines, user = fixture.admin) {
  return importFile({ ...fixture, user }, 'customers', lines);
}

async function getLastReason(lines, user = fixture.admin) {
  return (await previewFile({ ...fixture, user }, 'customers', lines)).items.at(-1).reason;
}

async function getCustomer() {
  return (await fixture.admin.get(fixture.customer.path)).body;
}

it('adds a customer that the importing member owns', async () => {
  await importCustomers(
    ['Name,Phone,Tags', 'Ann,415-555-0199,"Retail, VIP；Export"'],
    fixture.otherMember,
  );

  expect((await listRecords(fixture, 'customers'))[0]).toMatchObject({
    name: 'Ann',
    phone: '+14155550199',
    tags: ['Retail', 'VIP', 'Export'],
    ownerId: fixture.otherMember.id,
  });
});

it('updates only the filled cells of the customer with that phone number', async () => {
  await importCustomers(['Name,Phone,Company,Tags', 'Hana Novák,+1 415 555 0142,,']);

  expect(await getCustomer()).toMatchObject({
    name: 'Hana Novák',
    company: 'Harbor Foods',
    email: 'orders@example.com',
    tags: ['Retail'],
    ownerId: fixture.member.id,
  });
});

it('changes the phone number of the customer with that id', async () => {
  await importCustomers([
    'Name,Phone,Teamhall ID',
    `Hana Novak,415 555 0100,${fixture.customer.id}`,
  ]);

  expect((await getCustomer()).phone).toBe('+14155550100');
});

it('assigns the owner that a cell names', async () => {
  await importCustomers(['Name,Owner', 'Hana Novak,cleo member']);

  expect((await getCustomer()).ownerId).toBe(fixture.otherMember.id);
});

it('adds a namesake at another company', async () => {
  expect(await importCustomers(['Name,Company', 'Hana Novak,Alpine Tea'])).toMatchObject({
    added: 1,
    updated: 0,
  });
});

it('changes nothing on a second import of customers without phone numbers', async () => {
  const lines = [
    'Name,Company,Email,Tags',
    'Ann,,,A',
    'Ann,Alpine,,B',
    'Ann,Birch,,C',
    'Ann,Birch,a@b.org,D',
    'Hana Novak,,,E',
  ];
  await importCustomers(lines);

  expect(await importCustomers(lines)).toEqual({ added: 0, updated: 0, skipped: 5, invalid: 0 });
});

it.each([
  ['a phone number', ['Ann,415 555 0199', 'Bob,(415) 555-0199']],
  ['a name without a phone number', ['Ann,', 'ann,']],
])('reports a row that repeats %s', async (_description, lines) => {
  expect(await getLastReason(['Name,Phone', ...lines])).toMatchObject({
    code: 'duplicate',
    otherRowNumber: 2,
  });
});

it('refuses a phone number that another customer has', async () => {
  await importCustomers(['Name,Phone', 'Ann,415 555 0199']);

  const reason = await getLastReason([
    'Name,Phone,Teamhall ID',
    `Hana,415 555 0199,${fixture.customer.id}`,
  ]);

  expect(reason.code).toBe('phone_taken');
});

it('refuses a change to a customer that the member does not own', async () => {
  const reason = await getLastReason(['Name,Tags', 'Hana Novak,VIP'], fixture.otherMember);

  expect(reason.code).toBe('customer_read_only');
});

it('refuses an owner outside a limited book', async () => {
  await limitBook(fixture, [fixture.member]);

  const reason = await getLastReason(['Name,Owner', 'Ann,Cleo Member'], fixture.member);

  expect(reason.code).toBe('owner_excluded');
});

it('returns 403 for a member outside a limited book', async () => {
  await limitBook(fixture);
  const upload = await uploadSpreadsheet({ ...fixture, user: fixture.member }, 'customers', [
    'Name',
    'Ann',
  ]);

  await upload.getPreview().expect(403);
});

it('does not change another org’s customer by its id', async () => {
  const otherFixture = await createOrgWithCustomer(server);

  await importFile(otherFixture, 'customers', ['Name,Teamhall ID', `Ann,${fixture.customer.id}`]);

  expect((await getCustomer()).name).toBe('Hana Novak');
});
