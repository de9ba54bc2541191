import { addMember, createOrgWithMembers } from './orgs.js';

/** Returns the task with its URL as `path`. */
export async function createTask(org, creator, assignees, fields = {}) {
  const assigneeIds = assignees.map((assignee) => assignee.id);
  const { body } = await creator
    .post(`${org.path}/tasks`, { title: 'Order badges', assigneeIds, ...fields })
    .expect(201);
  return { ...body, path: `${org.path}/tasks/${body.id}` };
}

export async function createTemplate({ org, admin }, approvers, fields = []) {
  const approverChain = approvers.map((approver) => approver.id);
  const { body } = await admin
    .post(`${org.path}/approval-templates`, { name: 'Training', fields, approverChain })
    .expect(201);
  return { ...body, path: `${org.path}/approval-templates/${body.id}` };
}

/** Returns the supertest request. */
export function postRequest(requester, template, values = {}) {
  return requester.post(`/orgs/${template.orgId}/approval-requests`, {
    templateId: template.id,
    values,
  });
}

export async function submitRequest(requester, template, values) {
  const { body } = await postRequest(requester, template, values).expect(201);
  return { ...body, path: `/orgs/${body.orgId}/approval-requests/${body.id}` };
}

export function postDecision(approver, request, action, expectedStep, comment) {
  return approver.post(`${request.path}/decisions`, { action, expectedStep, comment });
}

/** A pending request whose chain is `firstApprover`, then `secondApprover`. */
export async function createOrgWithRequest(server) {
  const fixture = await createOrgWithMembers(server);
  const { org, admin, member: firstApprover, otherMember: secondApprover } = fixture;
  const requester = await addMember(server, org, 'Rae Requester');
  const template = await createTemplate(fixture, [firstApprover, secondApprover]);
  const request = await submitRequest(requester, template);
  return { org, admin, requester, firstApprover, secondApprover, template, request };
}

/** The English titles of the inbox, sorted. */
export async function listNotificationTitles(user) {
  const { body } = await user.get('/me/notifications');
  return body.items.map((notification) => notification.title.en).sort();
}

export async function listAuditActions(server, org, category = 'approvals') {
  const entries = await server.db
    .selectFrom('auditEntries')
    .select('action')
    .where('orgId', '=', org.id)
    .where('category', '=', category)
    .orderBy('action')
    .execute();
  return entries.map((entry) => entry.action);
}
