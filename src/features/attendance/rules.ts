import { useAllPages } from '@/src/hooks/useAllPages';
import type { ListQuery } from '@/src/hooks/usePagedQuery';
import { api, type AttendanceRule } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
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
      summary: { titleKey, text: fields.name },
      change: { resource, recordId: rule.id, type: 'update', fields: body },
    },
  );
}

export function deleteRule({ orgId, id, name }: AttendanceRule): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteAttendanceRule,
    { orgId, ruleId: id },
    { summary: { titleKey, text: name }, change: { resource, recordId: id, type: 'delete' } },
  );
}
