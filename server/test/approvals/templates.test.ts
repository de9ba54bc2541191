import { describe, expect, it } from 'vitest';
import {
  createOrgWithRequest,
  createTask,
  createTemplate,
  listAuditActions,
  postDecision,
  postRequest,
} from '../support/affairs.js';
import { createUser } from '../support/clients.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const TEXT_FIELD = { key: 'reason', label: 'Reason', type: 'text' };

it.each([
  ['company', 'en', ['Expense claim', 'Purchase request', 'Business trip']],
  ['association', 'en', ['Expense claim', 'Event proposal']],
  ['school', 'en', ['Expense claim', 'Purchase request', 'Field trip']],
  ['family', 'zh', ['零花钱', '外出申请']],
])('gives a new %s starter templates in language %s', async (type, language, expectedNames) => {
  const user = await createUser(server);
  await user.patch('/me', { language });

  const { body: org } = await user.post('/orgs', { name: 'Acme', type });

  const { body } = await user.get(`/orgs/${org.id}/approval-templates`);
  expect(body.items.map((template) => template.name)).toEqual(
    expect.arrayContaining(expectedNames),
  );
});

it.each([
  ['an empty chain', { approverChain: [] }],
  ['duplicate keys', { fields: [TEXT_FIELD, TEXT_FIELD] }],
  ['a choice without options', { fields: [{ ...TEXT_FIELD, type: 'choice' }] }],
])('returns 400 for %s', async (_description, changes) => {
  const { admin, template } = await createOrgWithRequest(server);

  expect((await admin.patch(template.path, changes)).status).toBe(400);
});

it('returns 404 for an approver outside the org', async () => {
  const { admin, template } = await createOrgWithRequest(server);
  const outsider = await createUser(server);

  expect((await admin.patch(template.path, { approverChain: [outsider.id] })).status).toBe(404);
});

it('leaves a request in progress unchanged by a template edit', async () => {
  const {
    admin,
    requester,
    template,
    request: { path, ...request },
  } = await createOrgWithRequest(server);

  await admin
    .patch(template.path, { name: 'Courses', fields: [TEXT_FIELD], approverChain: [admin.id] })
    .expect(200);

  expect((await requester.get(path)).body).toEqual(request);
});

it('writes an audit entry for each change', async () => {
  const { org, admin } = await createOrgWithMembers(server);

  const { path } = await createTemplate({ org, admin }, [admin]);
  await admin.patch(path, { name: 'Courses' });
  await admin.patch(path, { isArchived: true });
  await admin.patch(path, { isArchived: false });
  await admin.delete(path);

  expect(await listAuditActions(server, org)).toEqual([
    'template_archived',
    'template_created',
    'template_deleted',
    'template_restored',
    'template_updated',
  ]);
});

describe('deletion', () => {
  it('deletes an unused template', async () => {
    const { org, admin } = await createOrgWithMembers(server);
    const template = await createTemplate({ org, admin }, [admin]);

    await admin.delete(template.path).expect(204);

    expect((await admin.get(template.path)).status).toBe(404);
  });

  it('archives a used template', async () => {
    const { org, admin, template } = await createOrgWithRequest(server);

    await admin.delete(template.path).expect(204);

    expect(
      (await admin.get(`${org.path}/approval-templates?status=archived`)).body.items,
    ).toMatchObject([{ id: template.id }]);
  });

  it('returns 409 for a request from an archived template', async () => {
    const { admin, requester, template } = await createOrgWithRequest(server);
    await admin.delete(template.path);

    expect((await postRequest(requester, template)).body).toMatchObject({
      status: 409,
      code: 'template_archived',
    });
  });

  it('does not block the deletion of an org with requests and tasks', async () => {
    const { org, admin, firstApprover, request } = await createOrgWithRequest(server);
    await postDecision(firstApprover, request, 'approve', 0);
    await createTask(org, admin, [firstApprover]);

    const result = await server.db.deleteFrom('orgs').where('id', '=', org.id).executeTakeFirst();

    expect(result.numDeletedRows).toBe(1n);
  });
});
