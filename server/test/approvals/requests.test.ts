import { describe, expect, it } from 'vitest';
import {
  createOrgWithRequest,
  createTemplate,
  listNotificationTitles,
  postDecision,
  postRequest,
  submitRequest,
} from '../support/affairs.js';
import { connectSocket } from '../support/clients.js';
import { uploadFile } from '../support/media.js';
import { addMember, createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function listRequestIds(org, user, scope) {
  const { body } = await user.get(`${org.path}/approval-requests?scope=${scope}`).expect(200);
  return body.items.map((request) => request.id);
}

/** `approver` holds both steps of the request. */
async function createRepeatedApproverRequest() {
  const { org, admin, member: approver, otherMember } = await createOrgWithMembers(server);
  const request = await submitRequest(
    otherMember,
    await createTemplate({ org, admin }, [approver, approver]),
  );
  return { org, approver, request };
}

describe('values', () => {
  async function postValues(field, values) {
    const { org, admin, member } = await createOrgWithMembers(server);
    const template = await createTemplate(
      { org, admin },
      [admin],
      [{ key: 'value', label: 'Value', options: ['Train'], ...field }],
    );
    return postRequest(member, template, values);
  }

  it.each([
    ['text', 'Course'],
    ['number', -1.5],
    ['date', '2028-02-29'],
    ['money', 0],
    ['choice', 'Train'],
  ])('stores the %s value %j', async (type, value) => {
    expect((await postValues({ type }, { value })).body.values).toEqual({ value });
  });

  it.each([
    ['text', ' '],
    ['text', 5],
    ['text', undefined],
    ['number', '5'],
    ['date', '2027-02-29'],
    ['money', 1.5],
    ['money', -1],
    ['choice', 'Plane'],
    ['attachment', []],
  ])('refuses the required %s value %j', async (type, value) => {
    expect((await postValues({ type }, { value })).body).toMatchObject({
      status: 400,
      errors: [{ field: 'values.value' }],
    });
  });

  it.each(['value', 'constructor'])(
    'accepts an omitted optional field with key %s',
    async (key) => {
      expect((await postValues({ key, type: 'text', isRequired: false }, {})).status).toBe(201);
    },
  );

  it('refuses a key that the template lacks', async () => {
    expect((await postValues({ type: 'text' }, { value: 'Course', extra: 1 })).status).toBe(400);
  });

  it('serves an attachment only to readers of the request', async () => {
    const { org, admin, member, otherMember } = await createOrgWithMembers(server);
    const template = await createTemplate(
      { org, admin },
      [member],
      [{ key: 'files', label: 'Files', type: 'attachment' }],
    );
    const file = await uploadFile(admin, org);

    await submitRequest(admin, template, { files: [file] });

    expect((await member.get(file.url)).status).toBe(200);
    expect((await otherMember.get(file.url)).status).toBe(404);
  });
});

describe('decisions', () => {
  it('starts at step 0 with an empty history', async () => {
    const { request } = await createOrgWithRequest(server);

    expect(request).toMatchObject({ state: 'pending', step: 0, history: [] });
  });

  it.each([
    ['approve', { state: 'pending', step: 1 }],
    ['reject', { state: 'rejected', step: 0 }],
  ])('applies %s at the first step', async (action, expectedProgress) => {
    const { firstApprover, request } = await createOrgWithRequest(server);

    expect((await postDecision(firstApprover, request, action, 0)).body).toMatchObject(
      expectedProgress,
    );
  });

  it.each([
    ['approve', 'approved'],
    ['reject', 'rejected'],
  ])('ends with 2 history entries after %s at the last step', async (action, state) => {
    const { firstApprover, secondApprover, request } = await createOrgWithRequest(server);
    await postDecision(firstApprover, request, 'approve', 0);

    const { body } = await postDecision(secondApprover, request, action, 1, 'Checked');

    expect(body).toMatchObject({
      state,
      history: [
        { userId: firstApprover.id, action: 'approve', comment: '' },
        { userId: secondApprover.id, action, comment: 'Checked', at: '2027-01-04T08:00:00.000Z' },
      ],
    });
  });

  it.each(['secondApprover', 'requester', 'admin'])(
    'returns 403 when %s decides out of turn',
    async (callerName) => {
      const fixture = await createOrgWithRequest(server);

      expect((await postDecision(fixture[callerName], fixture.request, 'approve', 0)).status).toBe(
        403,
      );
    },
  );

  it('advances once on parallel approvals by an approver who also holds the next step', async () => {
    const { approver, request } = await createRepeatedApproverRequest();

    const responses = await Promise.all(
      [1, 2, 3].map(() => postDecision(approver, request, 'approve', 0)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409]);
    expect((await approver.get(request.path)).body).toMatchObject({ state: 'pending', step: 1 });
  });

  it('returns 409 for an approval after a rejection', async () => {
    const { firstApprover, request } = await createOrgWithRequest(server);
    await postDecision(firstApprover, request, 'reject', 0);

    expect((await postDecision(firstApprover, request, 'approve', 0)).status).toBe(409);
  });
});

describe('withdrawal', () => {
  it('withdraws at step 0', async () => {
    const { requester, request } = await createOrgWithRequest(server);

    const { body } = await requester.post(`${request.path}/withdrawal`);

    expect(body).toMatchObject({
      state: 'withdrawn',
      canResubmit: true,
      history: [{ action: 'withdraw' }],
    });
  });

  it('returns 409 after the first approval', async () => {
    const { requester, firstApprover, request } = await createOrgWithRequest(server);
    await postDecision(firstApprover, request, 'approve', 0);

    expect((await requester.post(`${request.path}/withdrawal`)).body).toMatchObject({
      status: 409,
      code: 'approval_not_withdrawable',
    });
  });

  it('returns 403 to an admin who is not the requester', async () => {
    const { admin, request } = await createOrgWithRequest(server);

    expect((await admin.post(`${request.path}/withdrawal`)).status).toBe(403);
  });

  it('applies only one of a parallel withdrawal and approval', async () => {
    const { requester, firstApprover, request } = await createOrgWithRequest(server);

    const responses = await Promise.all([
      requester.post(`${request.path}/withdrawal`),
      postDecision(firstApprover, request, 'approve', 0),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('lists', () => {
  it('hides a request from an uninvolved member', async () => {
    const { org, request } = await createOrgWithRequest(server);
    const editor = await addMember(server, org, 'Eve Editor', 'editor');

    expect((await editor.get(request.path)).status).toBe(404);
    expect(await listRequestIds(org, editor, 'all')).toEqual([]);
  });

  it.each([
    ['firstApprover', 'waiting', 0],
    ['firstApprover', 'decided', 1],
    ['secondApprover', 'waiting', 1],
    ['secondApprover', 'decided', 0],
    ['requester', 'submitted', 1],
    ['admin', 'submitted', 0],
    ['admin', 'all', 1],
  ])(
    'after the first approval gives %s a %s list of length %i',
    async (callerName, scope, expectedLength) => {
      const fixture = await createOrgWithRequest(server);

      await postDecision(fixture.firstApprover, fixture.request, 'approve', 0);

      expect(await listRequestIds(fixture.org, fixture[callerName], scope)).toHaveLength(
        expectedLength,
      );
    },
  );

  it('lists a request once for an approver who decided twice', async () => {
    const { org, approver, request } = await createRepeatedApproverRequest();

    await postDecision(approver, request, 'approve', 0);
    await postDecision(approver, request, 'approve', 1);

    expect(await listRequestIds(org, approver, 'decided')).toEqual([request.id]);
  });

  it('counts a request only for its current approver', async () => {
    const { org, firstApprover, secondApprover } = await createOrgWithRequest(server);

    expect((await firstApprover.get(`${org.path}/approval-counts`)).body).toEqual({
      waitingCount: 1,
    });
    expect((await secondApprover.get(`${org.path}/approval-counts`)).body).toEqual({
      waitingCount: 0,
    });
  });
});

describe('notifications', () => {
  it('notifies only the first approver at submission', async () => {
    const { firstApprover, secondApprover } = await createOrgWithRequest(server);

    expect(await listNotificationTitles(firstApprover)).toEqual([
      'Rae Requester needs your approval',
    ]);
    expect(await listNotificationTitles(secondApprover)).toEqual([]);
  });

  it('notifies the next approver after an approval', async () => {
    const { firstApprover, secondApprover, request } = await createOrgWithRequest(server);

    await postDecision(firstApprover, request, 'approve', 0);

    expect(await listNotificationTitles(secondApprover)).toEqual([
      'Rae Requester needs your approval',
    ]);
  });

  it.each([
    ['approve', 'Your request was approved'],
    ['reject', 'Your request was rejected'],
  ])('notifies the requester only of the final %s', async (action, expectedTitle) => {
    const { requester, firstApprover, secondApprover, request } =
      await createOrgWithRequest(server);

    await postDecision(firstApprover, request, 'approve', 0);
    await postDecision(secondApprover, request, action, 1);

    expect(await listNotificationTitles(requester)).toEqual([expectedTitle]);
  });

  it('marks the approver’s notification as read on a withdrawal', async () => {
    const { requester, firstApprover, request } = await createOrgWithRequest(server);

    await requester.post(`${request.path}/withdrawal`);

    const { body } = await firstApprover.get('/me/notifications');
    expect(body.items).toMatchObject([{ isRead: true }]);
  });

  it('publishes a decision to the requester', async () => {
    const { org, requester, firstApprover, request } = await createOrgWithRequest(server);
    const socket = await connectSocket(requester);

    await postDecision(firstApprover, request, 'approve', 0);

    expect(await socket.listEvents('resource:changed')).toEqual([
      { orgId: org.id, resource: 'approval-requests', id: request.id },
    ]);
  });
});

it.each([
  [{ amount: 0 }, 409],
  [{}, 200],
])(
  'after a request with the values %j answers a currency change with %i',
  async (values, expectedStatus) => {
    const { org, admin, member } = await createOrgWithMembers(server);
    const fields = [{ key: 'amount', label: 'Amount', type: 'money', isRequired: false }];
    await submitRequest(member, await createTemplate({ org, admin }, [admin], fields), values);

    expect((await admin.patch(org.path, { currencyCode: 'JPY' })).status).toBe(expectedStatus);
  },
);
