import { expect, it } from 'vitest';
import { createOrgWithCustomer } from '../support/customers.js';
import { listFieldValues } from '../support/hr.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createNote(author, customer, fields = { text: 'Called' }) {
  const { body } = await author.post(`${customer.path}/notes`, fields).expect(201);
  return { ...body, path: `${customer.path}/notes/${body.id}` };
}

it("records the author and time of any reader's note", async () => {
  const { otherMember, customer } = await createOrgWithCustomer(server);

  const note = await createNote(otherMember, customer);

  expect(note).toMatchObject({
    user: { displayName: 'Cleo Member' },
    at: '2027-01-04T08:00:00.000Z',
  });
});

it('lists notes newest first', async () => {
  const { member, customer } = await createOrgWithCustomer(server);
  for (const text of ['1', '2']) await createNote(member, customer, { text });

  expect(await listFieldValues(member, `${customer.path}/notes`, 'text')).toEqual(['2', '1']);
});

it('includes the 3 newest notes in a listed customer', async () => {
  const { member, listPath, customer } = await createOrgWithCustomer(server);
  for (const text of ['1', '2', '3', '4']) await createNote(member, customer, { text });

  const [notes] = await listFieldValues(member, listPath, 'notes');

  expect(notes.map(({ text }) => text)).toEqual(['4', '3', '2']);
});

it('keeps the kind when only the text is updated', async () => {
  const { member, customer } = await createOrgWithCustomer(server);
  const note = await createNote(member, customer, { kind: 'visit', text: 'Met' });

  await member.patch(note.path, { text: 'Signed' });

  const { body } = await member.get(customer.path);
  expect(body.notes).toMatchObject([{ kind: 'visit', text: 'Signed' }]);
});

it.each([
  ['patch', 'otherMember', 'otherMember', 200],
  ['patch', 'admin', 'otherMember', 403],
  ['delete', 'otherMember', 'otherMember', 204],
  ['delete', 'member', 'otherMember', 204],
  ['delete', 'admin', 'otherMember', 204],
  ['delete', 'otherMember', 'member', 403],
])('answers %s by %s of a note by %s with %i', async (method, callerName, authorName, status) => {
  const fixture = await createOrgWithCustomer(server);
  const note = await createNote(fixture[authorName], fixture.customer);

  expect((await fixture[callerName][method](note.path, {})).status).toBe(status);
});

it('returns 404 for a note of another customer', async () => {
  const { member, otherMember, listPath, customer } = await createOrgWithCustomer(server);
  const note = await createNote(member, customer);
  const { body: ownCustomer } = await otherMember.post(listPath, { name: 'Gus' });

  const response = await otherMember.delete(`${listPath}/${ownCustomer.id}/notes/${note.id}`);

  expect(response.status).toBe(404);
});
