import type { Insertable } from 'kysely';
import type { ServerContext } from '../../context.js';
import type { ApprovalActions } from '../../db/generated.js';
import { ConflictError } from '../../http/errors.js';
import { toLocalizedText, type LocalizedText } from '../../language.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import { filterActiveMemberIds } from '../members/activeMemberIds.js';
import { listMemberIds } from '../members/service.js';
import { notifyUsers } from '../notifications/service.js';
import type { RequestRow } from './requestQueries.js';

const OUTCOME_TITLES = {
  approved: { en: 'Your request was approved', zh: '你的申请已通过' },
  rejected: { en: 'Your request was rejected', zh: '你的申请被驳回' },
};

export function requirePendingStep({ state, step }: RequestRow, expectedStep: number): void {
  if (state !== 'pending' || step !== expectedStep) {
    throw new ConflictError(
      'approval_step_changed',
      `Expected state "pending" at step ${expectedStep}, found "${state}" at step ${step}`,
    );
  }
}

function notifyAboutRequest(
  context: ServerContext,
  request: RequestRow,
  userId: string,
  title: LocalizedText,
): Promise<void> {
  return notifyUsers(context, {
    orgId: request.orgId,
    userIds: [userId],
    category: 'approvals',
    title,
    body: toLocalizedText(request.templateName),
    path: `approval-requests/${request.id}`,
  });
}

/** Publishes the change, and notifies the current approver or, of an outcome, the requester. */
export async function announceRequest(
  context: ServerContext,
  request: RequestRow,
  previousChain: string[] = [],
): Promise<void> {
  const { id, orgId, state, requesterId, currentApproverId, approverChain } = request;
  const adminIds = await listMemberIds(context, orgId, ['admin']);
  const recipientIds = await filterActiveMemberIds(context, orgId, [
    requesterId,
    ...approverChain,
    ...previousChain,
    ...adminIds,
  ]);
  publishResourceChange(context, recipientIds, { orgId, resource: 'approval-requests', id });

  if (state === 'approved' || state === 'rejected') {
    await notifyAboutRequest(context, request, requesterId, OUTCOME_TITLES[state]);
  } else if (currentApproverId) {
    const { displayName } = await context.db
      .selectFrom('users')
      .select('displayName')
      .where('id', '=', requesterId)
      .executeTakeFirstOrThrow();
    await notifyAboutRequest(context, request, currentApproverId, {
      en: `${displayName} needs your approval`,
      zh: `${displayName}的申请等你审批`,
    });
  }
}

/** Every change after submission goes through here. `request` must be locked. */
export async function applyTransition(
  context: ServerContext,
  request: RequestRow,
  changes: Partial<Pick<RequestRow, 'state' | 'step' | 'approverChain'>>,
  historyEntry: Pick<
    Insertable<ApprovalActions>,
    'userId' | 'action' | 'comment' | 'newApproverId'
  >,
): Promise<void> {
  const updatedRequest = await context.db
    .updateTable('approvalRequests')
    .set(changes)
    .where('id', '=', request.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await context.db
    .insertInto('approvalActions')
    .values({
      ...historyEntry,
      orgId: request.orgId,
      requestId: request.id,
      at: context.clock.now(),
    })
    .execute();
  await announceRequest(context, updatedRequest, request.approverChain);
}
