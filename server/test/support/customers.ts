import { createOrgWithMembers } from './orgs.js';

/** An org in which `member` owns the customer Hana Novak. */
export async function createOrgWithCustomer(server) {
  const fixture = await createOrgWithMembers(server, { regionCode: 'US' });
  const listPath = `${fixture.org.path}/customers`;
  const { body } = await fixture.member
    .post(listPath, {
      name: 'Hana Novak',
      company: 'Harbor Foods',
      phone: '(415) 555-0142',
      email: 'Orders@Example.com',
      tags: ['Retail'],
    })
    .expect(201);
  return { ...fixture, listPath, customer: { ...body, path: `${listPath}/${body.id}` } };
}

export function limitBook({ admin, org }, members = []) {
  const memberIds = members.map(({ id }) => id);
  return admin.put(`${org.path}/customer-book/access`, { isLimited: true, memberIds });
}
