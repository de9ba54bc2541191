import {
  api,
  type Department,
  type Employee,
  type Member,
  type UpdateEmployeeApiArg,
  type UserSummary,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import type { DepartmentNode } from '../departments/departmentTree';
import type { PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';

type JobValues = Pick<Member, 'departmentId' | 'position'>;

/** `department` is the member's after the write. While it is unsent, the write is queued behind it. */
function submitJobChanges(
  { orgId, userId, displayName }: Pick<Member, 'orgId' | 'userId' | 'displayName'>,
  body: Partial<JobValues>,
  department?: PendingRecord<Department>,
): AppThunk<Promise<WriteOutcome>> {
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

export function updateMemberJob(
  member: Member,
  values: JobValues,
  department?: DepartmentNode,
): AppThunk<Promise<WriteOutcome>> {
  return submitJobChanges(member, pickChangedFields(member, values), department);
}

export function moveToDepartment(
  { id: userId, displayName }: UserSummary,
  department: PendingRecord<Department>,
): AppThunk<Promise<WriteOutcome>> {
  const { id: departmentId, orgId } = department;
  return submitJobChanges({ orgId, userId, displayName }, { departmentId }, department);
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
