import { describe, expect, it } from 'vitest';
import {
  createOrgWithRequest,
  createTemplate,
  listAuditActions,
  listNotificationTitles,
  postDecision,
  submitRequest,
} from '../support/affairs.js';
import { addMember, createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function postReassignment(admin, request, approver) {
  return admin.post(`${request.path}/reassignments`, { approverId: approver.id, expectedStep: 0 });
}

function endMembership(org, user) {
  return user.delete(`${org.path}/membership`).expect(204);
}

describe('a chain that names only the requester', () => {
  it('gets another admin appended', async () => {
    const { org, admin } = await createOrgWithMembers(server);
    const otherAdmin = await addMember(server, org, 'Dan Admin', 'admin');

    const request = await submitRequest(admin, await createTemplate({ org, admin }, [admin]));

    expect(request.approverChain).toEqual([admin.id, otherAdmin.id]);
  });

  it('stays unchanged for the only admin', async () => {
    const { org, admin } = await createOrgWithMembers(server);

    const request = await submitRequest(admin, await createTemplate({ org, admin }, [admin]));

    expect(request).toMatchObject({ state: 'pending', approverChain: [admin.id] });
  });

  it('shows the appended admin before submission', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);
    const template = await createTemplate({ org, admin }, [member]);

    expect((await member.get(template.path)).body.resolvedApprovers).toMatchObject([
      { id: member.id },
      { id: admin.id },
    ]);
  });
});

describe('reassignment by an admin', () => {
  it('replaces the current approver without advancing', async () => {
    const { admin, secondApprover, request } = await createOrgWithRequest(server);

    const { body } = await postReassignment(admin, request, admin);

    expect(body).toMatchObject({
      step: 0,
      canDecide: true,
      approverChain: [admin.id, secondApprover.id],
      history: [{ action: 'reassign', newApprover: { id: admin.id } }],
    });
  });

  it('writes an audit entry', async () => {
    const { org, admin, request } = await createOrgWithRequest(server);

    await postReassignment(admin, request, admin);

    expect(await listAuditActions(server, org)).toContain('step_reassigned');
  });

  it('returns 409 when the step has been decided', async () => {
    const { admin, firstApprover, request } = await createOrgWithRequest(server);
    await postDecision(firstApprover, request, 'approve', 0);

    expect((await postReassignment(admin, request, admin)).status).toBe(409);
  });

  it('refuses a former member', async () => {
    const { org, admin, secondApprover, request } = await createOrgWithRequest(server);
    await endMembership(org, secondApprover);

    expect((await postReassignment(admin, request, secondApprover)).status).toBe(404);
  });

  it('refuses the requester', async () => {
    const { admin, requester, request } = await createOrgWithRequest(server);

    expect((await postReassignment(admin, request, requester)).body.code).toBe(
      'approver_is_requester',
    );
  });

  it('accepts a requester who is the only admin', async () => {
    const { admin, template } = await createOrgWithRequest(server);
    const request = await submitRequest(admin, template);

    expect((await postReassignment(admin, request, admin)).body.canDecide).toBe(true);
  });
});

describe('an approver who has left', () => {
  it('is replaced by the owner, without an approval', async () => {
    const { org, admin, firstApprover, request } = await createOrgWithRequest(server);

    await endMembership(org, firstApprover);

    expect((await admin.get(request.path)).body).toMatchObject({
      state: 'pending',
      step: 0,
      canDecide: true,
      history: [{ action: 'escalate', userId: firstApprover.id }],
    });
  });

  it('has their replacement notified', async () => {
    const { org, admin, firstApprover } = await createOrgWithRequest(server);

    await endMembership(org, firstApprover);

    expect(await listNotificationTitles(admin)).toContain('Rae Requester needs your approval');
  });

  it('keeps no request that is submitted while they leave', async () => {
    const { org, admin, requester, firstApprover, template } = await createOrgWithRequest(server);

    await Promise.all([
      ...Array.from({ length: 5 }, () => submitRequest(requester, template)),
      endMembership(org, firstApprover),
    ]);

    expect((await admin.get(`${org.path}/approval-counts`)).body.waitingCount).toBe(6);
  });

  it('is not their own replacement when they are the only other admin', async () => {
    const { org, admin } = await createOrgWithMembers(server);
    const otherAdmin = await addMember(server, org, 'Dan Admin', 'admin');
    const request = await submitRequest(admin, await createTemplate({ org, admin }, [otherAdmin]));

    await endMembership(org, otherAdmin);

    expect((await admin.get(request.path)).body.approverChain).toEqual([admin.id]);
  });

  it('is replaced in a later step too', async () => {
    const { org, admin, firstApprover, secondApprover, request } =
      await createOrgWithRequest(server);
    await endMembership(org, secondApprover);

    const { body } = await postDecision(firstApprover, request, 'approve', 0);

    expect(body).toMatchObject({
      state: 'pending',
      step: 1,
      approverChain: [firstApprover.id, admin.id],
    });
  });

  it('is replaced at submission', async () => {
    const { org, admin, requester, firstApprover, secondApprover, template } =
      await createOrgWithRequest(server);
    await endMembership(org, firstApprover);

    expect((await submitRequest(requester, template)).approverChain).toEqual([
      admin.id,
      secondApprover.id,
    ]);
  });

  it('is replaced by another admin when the owner is the requester', async () => {
    const { org, admin, firstApprover, template } = await createOrgWithRequest(server);
    const otherAdmin = await addMember(server, org, 'Dan Admin', 'admin');
    const request = await submitRequest(admin, template);

    await endMembership(org, firstApprover);

    expect((await admin.get(request.path)).body.approverChain[0]).toBe(otherAdmin.id);
  });

  it('is replaced by a requester who is the only admin', async () => {
    const { org, admin, firstApprover, template } = await createOrgWithRequest(server);
    const request = await submitRequest(admin, template);

    await endMembership(org, firstApprover);

    expect((await admin.get(request.path)).body.approverChain[0]).toBe(admin.id);
  });
});
