import { expect, it } from 'vitest';
import { submitRequest } from '../support/affairs.js';
import { postRecord } from '../support/hr.js';
import { addMember, createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** `requester` and `head` are in a department under one that `parentHead` leads. */
async function createOrgWithHeads() {
  const fixture = await createOrgWithMembers(server);
  const { org, admin, member: head, otherMember: parentHead } = fixture;
  const requester = await addMember(server, org, 'Rae Requester');
  const parent = await postRecord(fixture, 'departments', {
    name: 'Design',
    headId: parentHead.id,
  });
  const department = await postRecord(fixture, 'departments', {
    name: 'Brand',
    parentId: parent.id,
    headId: head.id,
  });
  for (const { id } of [requester, head]) {
    await admin.patch(`${org.path}/members/${id}`, { departmentId: department.id }).expect(200);
  }
  const template = await postRecord(fixture, 'approval-templates', {
    name: 'Training',
    fields: [],
    approverChain: ['department_head'],
  });
  return { admin, requester, head, parentHead, department, template };
}

it.each([
  ['the head of the requester’s department', 'requester', 'head'],
  ['the parent’s head when the requester is the head', 'head', 'parentHead'],
  ['an admin when the requester has no department', 'parentHead', 'admin'],
])('resolves to %s', async (_description, requesterName, approverName) => {
  const fixture = await createOrgWithHeads();

  const request = await submitRequest(fixture[requesterName], fixture.template);

  expect(request.approverChain).toEqual([fixture[approverName].id]);
});

it('resolves to the parent’s head when the department has none', async () => {
  const { admin, requester, parentHead, department, template } = await createOrgWithHeads();
  await admin.patch(department.path, { headId: null });

  expect((await submitRequest(requester, template)).approverChain).toEqual([parentHead.id]);
});

it('keeps the approver of a submitted request when the head changes', async () => {
  const { admin, requester, head, department, template } = await createOrgWithHeads();
  const request = await submitRequest(requester, template);

  await admin.patch(department.path, { headId: admin.id });

  expect((await requester.get(request.path)).body.approverChain).toEqual([head.id]);
});

it('shows the resolved head before submission', async () => {
  const { admin, requester, head, template } = await createOrgWithHeads();
  await admin.patch(template.path, { approverChain: ['department_head', admin.id] });

  expect((await requester.get(template.path)).body).toMatchObject({
    approvers: [null, { id: admin.id }],
    resolvedApprovers: [{ id: head.id }, { id: admin.id }],
  });
});
