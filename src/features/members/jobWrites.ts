import {
  api,
  type Employee,
  type Member,
  type UpdateEmployeeApiArg,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import type { DepartmentNode } from '../departments/departmentTree';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';

/** `department` is the one that `fields` names. While it is unsent, the write is queued behind it. */
export function updateMemberJob(
  member: Member,
  fields: Pick<Member, 'departmentId' | 'position'>,
  department?: DepartmentNode,
): AppThunk<Promise<WriteOutcome>> {
  const { orgId, userId, displayName } = member;
  const body = pickChangedFields(member, fields);
  return submitWrite(
    api.endpoints.updateMember,
    { orgId, userId, body },
    {
      orderingKey: department?.outboxEntry?.orderingKey,
      summary: { titleKey: 'members.editJob', text: displayName },
      change: {
        resource: 'members',
        recordId: userId,
        type: 'update',
        fields: { ...body, departmentName: department?.name ?? null },
      },
    },
  );
}

/** Not for a change to or from status `left`, which changes access and needs a connection. */
export function updateEmployee(
  { orgId, userId, displayName }: Employee,
  changes: UpdateEmployeeApiArg['body'],
  department?: DepartmentNode,
): AppThunk<Promise<WriteOutcome>> {
  // A queued `status` would reinstate someone who is removed before it is sent.
  const { status, ...fields } = changes;
  const body = status ? { ...fields, isOnProbation: status === 'probation' } : fields;
  return submitWrite(
    api.endpoints.updateEmployee,
    { orgId, userId, body },
    {
      orderingKey: department?.outboxEntry?.orderingKey,
      summary: { titleKey: 'hr.roster.title', text: displayName },
      change: {
        resource: 'employees',
        recordId: userId,
        type: 'update',
        fields: { ...changes, departmentName: department?.name ?? null },
      },
    },
  );
}
