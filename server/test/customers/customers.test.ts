import { describe, expect, it } from 'vitest';
import { createOrgWithCustomer, limitBook } from '../support/customers.js';
import { listFieldValues } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('writing', () => {
  it('makes the creator the owner', async () => {
    const { member, customer } = await createOrgWithCustomer(server);

    expect(customer).toMatchObject({ ownerId: member.id, canEdit: true });
  });

  it('normalizes the phone number and the email address', async () => {
    const { customer } = await createOrgWithCustomer(server);

    expect(customer).toMatchObject({ phone: '+14155550142', email: 'orders@example.com' });
  });

  it('keeps the fields that an update omits', async () => {
    const { member, customer } = await createOrgWithCustomer(server);

    const { body } = await member.patch(customer.path, { company: null });

    expect(body).toMatchObject({ company: null, phone: '+14155550142', tags: ['Retail'] });
  });

  it.each([
    ['patch', 'member', 200],
    ['patch', 'admin', 200],
    ['patch', 'otherMember', 403],
    ['delete', 'member', 204],
    ['delete', 'admin', 204],
    ['delete', 'otherMember', 403],
  ])('answers %s by %s with %i', async (method, callerName, expectedStatus) => {
    const fixture = await createOrgWithCustomer(server);

    const response = await fixture[callerName][method](fixture.customer.path, {});

    expect(response.status).toBe(expectedStatus);
  });

  it('notifies a new owner', async () => {
    const { member, otherMember, customer } = await createOrgWithCustomer(server);

    await member.patch(customer.path, { ownerId: otherMember.id });

    expect(await listFieldValues(otherMember, '/me/notifications', 'link')).toEqual([
      customer.path,
    ]);
  });

  it('refuses an owner from another org', async () => {
    const { admin, customer } = await createOrgWithCustomer(server);
    const { admin: outsider } = await createOrgWithMembers(server);

    expect((await admin.patch(customer.path, { ownerId: outsider.id })).status).toBe(404);
  });

  it('deletes the book with its org', async () => {
    const fixture = await createOrgWithCustomer(server);
    const { org, member, customer } = fixture;
    await member.post(`${customer.path}/notes`, { text: 'Called' });
    await limitBook(fixture, [member]);

    await server.db.deleteFrom('orgs').where('id', '=', org.id).execute();

    const rows = server.db.selectFrom('customers').select('id').where('orgId', '=', org.id);
    expect(await rows.execute()).toEqual([]);
  });
});

describe('duplicates', () => {
  it('identifies the existing customer when a number is added again', async () => {
    const { admin, listPath, customer } = await createOrgWithCustomer(server);

    const { body } = await admin.post(listPath, { name: 'H. Novak', phone: '+1 415.555.0142' });

    expect(body).toMatchObject({
      status: 409,
      code: 'customer_duplicate',
      params: { customerId: customer.id, name: 'Hana Novak' },
    });
  });

  it("refuses an update to another customer's number", async () => {
    const { admin, listPath } = await createOrgWithCustomer(server);
    const { body: other } = await admin.post(listPath, { name: 'Gus' });

    const { body } = await admin.patch(`${listPath}/${other.id}`, { phone: '4155550142' });

    expect(body.code).toBe('customer_duplicate');
  });

  it("accepts another spelling of the customer's own number", async () => {
    const { member, customer } = await createOrgWithCustomer(server);

    expect((await member.patch(customer.path, { phone: '415 555 0142' })).status).toBe(200);
  });

  it('accepts a number that was removed from another customer', async () => {
    const { member, listPath, customer } = await createOrgWithCustomer(server);
    await member.patch(customer.path, { phone: null });

    expect((await member.post(listPath, { name: 'Gus', phone: customer.phone })).status).toBe(201);
  });

  it('adds one of two concurrent customers with the same number', async () => {
    const { admin, member, listPath } = await createOrgWithCustomer(server);

    const responses = await Promise.all(
      [admin, member].map((user) => user.post(listPath, { name: 'Gus', phone: '2125550100' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe('listing', () => {
  it('pages by name, ignoring case and accents', async () => {
    const { member, listPath } = await createOrgWithCustomer(server);
    for (const name of ['Émile', 'aisha']) await member.post(listPath, { name });

    const { body: firstPage } = await member.get(listPath).query({ limit: 2 });
    const names = await listFieldValues(member, listPath, 'name', { cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ name: 'aisha' }, { name: 'Émile' }]);
    expect(names).toEqual(['Hana Novak']);
  });

  it.each([
    ['NOVÁK', ['Hana Novak']],
    ['bor foo', ['Hana Novak']],
    ['orders@', ['Hana Novak']],
    ['茶', ['林晓燕']],
    ['%', []],
    ['Studio 415', []],
    ['0114', []],
  ])('searches for %j', async (searchText, expectedNames) => {
    const { member, listPath } = await createOrgWithCustomer(server);
    await member.post(listPath, { name: '林晓燕', company: '青山茶业', phone: '+442079460958' });

    expect(await listFieldValues(member, listPath, 'name', { searchText })).toEqual(expectedNames);
  });

  it.each([
    ['US', '+14155550142', '(415) 555-0142'],
    ['US', '+14155550142', '+1 415 55'],
    ['US', '+14155550142', '555.01'],
    ['US', '+14155550142', '０１４２'],
    ['US', '+14155550142', '\u202d415\u2011555\u202c'],
    ['US', '+442079460958', '011 44 20 79'],
    ['US', '+442079460958', '0044 20 79'],
    ['US', '+442079460958', '020 7946 0958'],
    ['US', '+442079460958', '+44 (0)20 7946 0958'],
    ['GB', '+442079460958', '020'],
    ['RU', '+79123456789', '8 (912) 345'],
    ['US', '12-34', '1 23'],
  ])('in region %s finds %s by %j', async (regionCode, phone, searchText) => {
    const { org, member } = await createOrgWithMembers(server, { regionCode });
    const listPath = `${org.path}/customers`;
    await member.post(listPath, { name: 'Match', phone });
    await member.post(listPath, { name: 'Other', phone: '+33199009999' });

    expect(await listFieldValues(member, listPath, 'name', { searchText })).toEqual(['Match']);
  });

  it('filters by tag', async () => {
    const { member, listPath } = await createOrgWithCustomer(server);
    await member.post(listPath, { name: 'Gus', tags: ['Lead'] });

    expect(await listFieldValues(member, listPath, 'name', { tag: 'Lead' })).toEqual(['Gus']);
  });

  it('filters by owner', async () => {
    const { admin, listPath } = await createOrgWithCustomer(server);
    await admin.post(listPath, { name: 'Gus' });

    expect(await listFieldValues(admin, listPath, 'name', { ownerId: admin.id })).toEqual(['Gus']);
  });

  it('lists each tag once', async () => {
    const { org, member, listPath } = await createOrgWithCustomer(server);
    await member.post(listPath, { name: 'Gus', tags: ['Retail', 'Lead'] });

    const tags = await listFieldValues(member, `${org.path}/customer-tags`, 'name');

    expect(tags).toEqual(['Lead', 'Retail']);
  });

  it('lists the changed tags after an update', async () => {
    const { org, member, customer } = await createOrgWithCustomer(server);

    await member.patch(customer.path, { tags: ['Lead'] });

    expect(await listFieldValues(member, `${org.path}/customer-tags`, 'name')).toEqual(['Lead']);
  });

  it('omits the tags of a deleted customer', async () => {
    const { org, member, customer } = await createOrgWithCustomer(server);

    await member.delete(customer.path);

    expect(await listFieldValues(member, `${org.path}/customer-tags`, 'name')).toEqual([]);
  });
});
