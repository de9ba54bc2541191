import { useAllPages } from '@/src/hooks/useAllPages';
import type { ListQuery } from '@/src/hooks/usePagedQuery';
import { api, type AttendanceRule } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
import { getTreeOrderingKey } from '../departments/departmentWrites';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { usePendingList } from '../outbox/usePendingChanges';

const resource = 'attendance-rules';
const titleKey = 'attendance.rules.rule';

export type RuleFields = Omit<AttendanceRule, 'id' | 'orgId' | 'isDefault'>;

export function useAttendanceRules(): ListQuery<PendingRecord<AttendanceRule>> {
  return usePendingList(
    resource,
    useAllPages(api.endpoints.listAttendanceRules, { orgId: useCurrentOrg().id }),
  );
}

/** Rules are sent in order, since the first becomes the default, and after the departments they name. */
export function createRule(
  orgId: string,
  fields: RuleFields,
  isDefault: boolean,
): AppThunk<Promise<WriteOutcome>> {
  const body = { ...fields, id: generateId() };
  const rule: AttendanceRule = { ...body, orgId, isDefault };
  return submitWrite(
    api.endpoints.createAttendanceRule,
    { orgId, body },
    {
      orderingKey: getTreeOrderingKey(orgId),
      summary: { titleKey, text: rule.name },
      change: { resource, recordId: rule.id, type: 'create', fields: rule },
    },
  );
}

export function updateRule(
  rule: AttendanceRule,
  fields: RuleFields,
): AppThunk<Promise<WriteOutcome>> {
  const body = pickChangedFields(rule, fields);
  return submitWrite(
    api.endpoints.updateAttendanceRule,
    { orgId: rule.orgId, ruleId: rule.id, body },
    {
      orderingKey: getTreeOrderingKey(rule.orgId),
      summary: { titleKey, text: fields.name },
      change: { resource, recordId: rule.id, type: 'update', fields: body },
    },
  );
}

export function deleteRule({ orgId, id, name }: AttendanceRule): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteAttendanceRule,
    { orgId, ruleId: id },
    {
      orderingKey: getTreeOrderingKey(orgId),
      summary: { titleKey, text: name },
      change: { resource, recordId: id, type: 'delete' },
    },
  );
}
