import { buildPage, ORG, ORG_PATH, PEER, USER } from './fixtures';
import { createTestApp } from './testApp';

export const TASK = {
  id: 'task-1',
  orgId: ORG.id,
  title: 'Order badges',
  description: '',
  creatorId: PEER.id,
  creator: PEER,
  assigneeIds: [USER.id],
  assignees: [{ user: USER, completedAt: null }],
  completionMode: 'any',
  dueAt: null,
  status: 'open',
  attachments: [],
  closedAt: null,
  closedBy: null,
  createdAt: USER.createdAt,
  canEdit: false,
};
export const OWN_TASK = { ...TASK, creatorId: USER.id, creator: USER, canEdit: true };

export const TEMPLATE = {
  id: 'template-1',
  orgId: ORG.id,
  name: 'Expense claim',
  kind: null,
  fields: [
    { key: 'amount', label: 'Amount', type: 'money', isRequired: true, options: [] },
    { key: 'reason', label: 'Reason', type: 'text', isRequired: true, options: [] },
  ],
  approverChain: [PEER.id],
  approvers: [PEER],
  resolvedApprovers: [PEER],
  isArchived: false,
  isUsed: true,
};

export const REQUEST = {
  id: 'request-1',
  orgId: ORG.id,
  templateId: TEMPLATE.id,
  templateName: TEMPLATE.name,
  requesterId: PEER.id,
  requester: PEER,
  requesterPosition: null,
  fields: TEMPLATE.fields,
  values: { amount: 24850, reason: 'Train' },
  approverChain: [USER.id],
  approvers: [USER],
  step: 0,
  state: 'pending',
  history: [],
  hasPayment: false,
  payment: null,
  createdAt: USER.createdAt,
  canDecide: false,
  canWithdraw: false,
  canReassign: false,
  canResubmit: false,
  canRevoke: false,
  canPay: false,
};

/** A test app whose server has the open `tasks`, `TEMPLATE`, and `REQUEST` with `requestFields`. */
export function createAffairsApp({ tasks = [], requestFields = {} } = {}) {
  const app = createTestApp();
  const { setResponse } = app.api;
  setResponse(`GET ${ORG_PATH}/tasks`, ({ params }) =>
    buildPage(params.progress === 'open' ? tasks : []),
  );
  for (const task of tasks) {
    setResponse(`GET ${ORG_PATH}/tasks/${task.id}`, task);
    setResponse(`GET ${ORG_PATH}/tasks/${task.id}/comments`, buildPage([]));
  }
  setResponse(`GET ${ORG_PATH}/approval-counts`, { waitingCount: 0 });
  setResponse(`GET ${ORG_PATH}/approval-templates`, buildPage([TEMPLATE]));
  setResponse(`GET ${ORG_PATH}/approval-templates/${TEMPLATE.id}`, TEMPLATE);
  setResponse(`GET ${ORG_PATH}/approval-requests/${REQUEST.id}`, { ...REQUEST, ...requestFields });
  return app;
}

/** Makes `route` succeed, and returns a function that lists the bodies sent to it. */
export function recordBodies(app, route) {
  app.api.setResponse(route, {});
  return () => app.api.listRequests(route).map((request) => request.body);
}
