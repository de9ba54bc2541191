import { describe, expect, it } from 'vitest';
import { connectSocket } from '../support/clients.js';
import { createOrgWithCustomer, limitBook } from '../support/customers.js';
import { listFieldValues } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** A book limited to admins, in which `member` owns Hana Novak and `admin` owns `hiddenCustomer`. */
async function createLimitedBook() {
  const fixture = await createOrgWithCustomer(server);
  const { body: hiddenCustomer } = await fixture.admin.post(fixture.listPath, {
    name: 'Gus',
    phone: '+12125550100',
    tags: ['Lead'],
  });
  await limitBook(fixture).expect(200);
  return { ...fixture, hiddenCustomer, bookPath: `${fixture.org.path}/customer-book` };
}

describe('a limited book', () => {
  it.each([
    ['admin', { scope: 'all', customerCount: 2 }],
    ['member', { scope: 'own', customerCount: 1 }],
    ['otherMember', { scope: 'none', customerCount: 0 }],
  ])('gives %s %j', async (callerName, expectedBook) => {
    const fixture = await createLimitedBook();

    expect((await fixture[callerName].get(fixture.bookPath)).body).toEqual(expectedBook);
  });

  it('admits a chosen member', async () => {
    const fixture = await createLimitedBook();
    const { otherMember, listPath } = fixture;

    await limitBook(fixture, [otherMember]);

    expect(await listFieldValues(otherMember, listPath, 'name')).toEqual(['Gus', 'Hana Novak']);
  });

  it('replaces the chosen members', async () => {
    const fixture = await createLimitedBook();
    await limitBook(fixture, [fixture.otherMember]);

    const { body } = await limitBook(fixture, [fixture.member]);

    expect(body).toMatchObject({ isLimited: true, members: [{ displayName: 'Ben Member' }] });
  });

  it('refuses a chosen member from another org', async () => {
    const fixture = await createLimitedBook();
    const { admin: outsider } = await createOrgWithMembers(server);

    expect((await limitBook(fixture, [outsider])).status).toBe(404);
  });

  it('admits everyone once the limit is removed', async () => {
    const { admin, otherMember, bookPath } = await createLimitedBook();

    await admin.put(`${bookPath}/access`, { isLimited: false });

    expect((await otherMember.get(bookPath)).body.scope).toBe('all');
  });

  it('is recorded in the audit log', async () => {
    const { org, admin } = await createLimitedBook();

    const actions = await listFieldValues(admin, `${org.path}/audit-entries`, 'action');

    expect(actions).toContain('customer_book_limited');
  });

  it.each([
    ['get', 'customers', undefined],
    ['get', 'customer-tags', undefined],
    ['get', 'customers/{id}', undefined],
    ['get', 'customers/{id}/notes', undefined],
    ['post', 'customers/{id}/notes', { text: 'Called' }],
    ['post', 'customers', { name: 'Sam', phone: '+14155550142' }],
    ['post', 'contact-imports', { contacts: [{ name: 'Sam' }] }],
  ])('refuses %s %s to an excluded member', async (method, path, body) => {
    const { org, otherMember, customer } = await createLimitedBook();

    const response = await otherMember[method](
      `${org.path}/${path.replace('{id}', customer.id)}`,
      body,
    );

    expect(response.body).toMatchObject({ status: 403, code: 'customer_book_limited' });
  });

  it.each([
    ['admin', 1],
    ['member', 1],
    ['otherMember', 0],
  ])('sends %s %i events for a change', async (listenerName, expectedCount) => {
    const fixture = await createLimitedBook();
    const socket = await connectSocket(fixture[listenerName]);

    await fixture.admin.patch(fixture.customer.path, { name: 'Hana Berg' });

    expect(await socket.listEvents('resource:changed')).toHaveLength(expectedCount);
  });

  it.each([
    ['admin', 200],
    ['member', 400],
  ])('answers the choice of an excluded owner by %s with %i', async (callerName, status) => {
    const fixture = await createLimitedBook();
    const ownerId = fixture.otherMember.id;

    const response = await fixture[callerName].patch(fixture.customer.path, { ownerId });

    expect(response.status).toBe(status);
  });
});

describe('an owner outside a limited book', () => {
  it("finds nobody else's customer by number", async () => {
    const { member, listPath } = await createLimitedBook();

    const names = await listFieldValues(member, listPath, 'name', { searchText: '555' });

    expect(names).toEqual(['Hana Novak']);
  });

  it('lists only the tags of their own customers', async () => {
    const { org, member } = await createLimitedBook();

    expect(await listFieldValues(member, `${org.path}/customer-tags`, 'name')).toEqual(['Retail']);
  });

  it('gets 404 for another customer', async () => {
    const { member, listPath, hiddenCustomer } = await createLimitedBook();

    expect((await member.get(`${listPath}/${hiddenCustomer.id}`)).status).toBe(404);
  });

  it('is not told which customer has a duplicate number', async () => {
    const { member, customer, hiddenCustomer } = await createLimitedBook();

    const { body } = await member.patch(customer.path, { phone: hiddenCustomer.phone });

    expect(body).toEqual({
      status: 409,
      code: 'customer_phone_taken',
      detail: 'Another customer has phone "+12125550100"',
    });
  });

  it('can transfer their customer to a reader', async () => {
    const { admin, member, customer } = await createLimitedBook();

    const { body } = await member.patch(customer.path, { ownerId: admin.id });

    expect(body).toMatchObject({ ownerId: admin.id, canEdit: false });
  });
});

describe('offboarding', () => {
  it("lists a member's customers as holdings", async () => {
    const { org, admin, member } = await createLimitedBook();

    const { body } = await admin.get(`${org.path}/members/${member.id}/holdings`);

    expect(body.holdings).toEqual([{ kind: 'customers', count: 1, names: ['Hana Novak'] }]);
  });

  it('lets an excluded successor read only the transferred customers', async () => {
    const { org, admin, member, otherMember, listPath } = await createLimitedBook();

    await admin.delete(`${org.path}/members/${member.id}`).query({ successorId: otherMember.id });

    expect(await listFieldValues(otherMember, listPath, 'name')).toEqual(['Hana Novak']);
  });

  it('removes the member from the chosen members', async () => {
    const fixture = await createLimitedBook();
    const { org, admin, member, bookPath } = fixture;
    await limitBook(fixture, [member]);

    await admin.delete(`${org.path}/members/${member.id}`);

    expect((await admin.get(`${bookPath}/access`)).body.members).toEqual([]);
  });
});
