import { expect, it } from 'vitest';
import { createOrgWithRequest, postDecision } from '../support/affairs.js';
import { addMember } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function removeMember({ org, admin }, member, successor) {
  return admin.delete(`${org.path}/members/${member.id}?successorId=${successor.id}`).expect(204);
}

async function getChain({ admin }, record) {
  return (await admin.get(record.path)).body.approverChain;
}

it('gives the current step to the successor', async () => {
  const fixture = await createOrgWithRequest(server);
  const successor = await addMember(server, fixture.org, 'Sam Successor');

  await removeMember(fixture, fixture.firstApprover, successor);

  expect((await successor.get(fixture.request.path)).body.canDecide).toBe(true);
});

it.each(['request', 'template'])('gives a later step of a %s to the successor', async (name) => {
  const fixture = await createOrgWithRequest(server);
  const successor = await addMember(server, fixture.org, 'Sam Successor');

  await removeMember(fixture, fixture.secondApprover, successor);

  expect(await getChain(fixture, fixture[name])).toEqual([fixture.firstApprover.id, successor.id]);
});

it('gives the steps to an admin when the successor is the requester', async () => {
  const fixture = await createOrgWithRequest(server);
  const { admin, requester, request } = fixture;

  await removeMember(fixture, fixture.firstApprover, requester);
  await removeMember(fixture, fixture.secondApprover, requester);

  expect(await getChain(fixture, request)).toEqual([admin.id, admin.id]);
});

it('leaves a decided step unchanged', async () => {
  const fixture = await createOrgWithRequest(server);
  const { admin, firstApprover, secondApprover, request } = fixture;
  await postDecision(firstApprover, request, 'approve', 0);

  await removeMember(fixture, firstApprover, admin);

  expect(await getChain(fixture, request)).toEqual([firstApprover.id, secondApprover.id]);
});

it('lists the steps and templates that a member holds', async () => {
  const { org, admin, secondApprover } = await createOrgWithRequest(server);

  const { body } = await admin.get(`${org.path}/members/${secondApprover.id}/holdings`);

  expect(body.holdings).toEqual([
    { kind: 'approvalSteps', count: 1, names: [] },
    { kind: 'approvalTemplates', count: 1, names: ['Training'] },
  ]);
});
