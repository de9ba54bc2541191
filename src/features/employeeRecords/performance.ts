import { useCallback } from 'react';
import { usePagedQuery, type ListQuery } from '@/src/hooks/usePagedQuery';
import { api, type PerformanceRecord, type UserSummary } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { usePendingList } from '../outbox/usePendingChanges';

type PerformanceFields = Pick<PerformanceRecord, 'period' | 'score' | 'comment'>;

export const MAX_SCORE = 100;

const resource = 'performance-records';
const titleKey = 'records.performance.title';

/** The records of `userId`, or everyone's without it, newest first. */
export function usePerformanceRecords(
  userId?: string,
): ListQuery<PendingRecord<PerformanceRecord>> {
  const { id: orgId } = useCurrentOrg();
  const arrangeRecords = useCallback(
    (records: PerformanceRecord[]) =>
      records
        .filter((record) => !userId || record.userId === userId)
        .sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
    [userId],
  );
  return usePendingList(
    resource,
    usePagedQuery(api.endpoints.listPerformanceRecords, { orgId, userId }),
    arrangeRecords,
  );
}

export function createPerformanceRecord(
  orgId: string,
  user: UserSummary,
  fields: PerformanceFields,
): AppThunk<Promise<WriteOutcome>> {
  const body = { ...fields, id: generateId(), userId: user.id };
  const record: PerformanceRecord = { ...body, orgId, user, createdAt: new Date().toISOString() };
  return submitWrite(
    api.endpoints.createPerformanceRecord,
    { orgId, body },
    {
      summary: { titleKey, text: fields.comment || fields.period },
      change: { resource, recordId: body.id, type: 'create', fields: record },
    },
  );
}

export function updatePerformanceRecord(
  record: PerformanceRecord,
  fields: PerformanceFields,
): AppThunk<Promise<WriteOutcome>> {
  const body = pickChangedFields(record, fields);
  return submitWrite(
    api.endpoints.updatePerformanceRecord,
    { orgId: record.orgId, recordId: record.id, body },
    {
      summary: { titleKey, text: fields.comment || fields.period },
      change: { resource, recordId: record.id, type: 'update', fields: body },
    },
  );
}

export function deletePerformanceRecord({
  orgId,
  id,
  period,
}: PerformanceRecord): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deletePerformanceRecord,
    { orgId, recordId: id },
    {
      summary: { titleKey, text: period },
      change: { resource, recordId: id, type: 'delete' },
    },
  );
}
