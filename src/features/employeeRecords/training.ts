import { usePagedQuery, type ListQuery } from '@/src/hooks/usePagedQuery';
import { api, type TrainingRecord, type UserSummary } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
import { useCurrentOrg } from '../orgs/currentOrg';
import { applyPendingChanges, type PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { useOutboxEntries, usePendingList } from '../outbox/usePendingChanges';

type TrainingFields = Pick<TrainingRecord, 'title' | 'date' | 'hours'>;

/** One queued write that creates several records. */
interface TrainingBatch {
  id: string;
  records: TrainingRecord[];
}

const resource = 'training-records';
const BATCH_RESOURCE = 'training-batches';
const titleKey = 'records.training.title';

/** The records of `userId`, or everyone's without it, newest first. */
export function useTrainingRecords(
  userId?: string,
): ListQuery<PendingRecord<TrainingRecord>> & { totalHours?: number } {
  const { id: orgId } = useCurrentOrg();
  const pagedQuery = usePagedQuery(api.endpoints.listTrainingRecords, { orgId, userId });
  const loadedIds = new Set(pagedQuery.data?.map((record) => record.id));
  const unsentRecords = applyPendingChanges<TrainingBatch>(
    [],
    useOutboxEntries(BATCH_RESOURCE),
    BATCH_RESOURCE,
  )
    .flatMap(({ records, outboxEntry }) => records.map((record) => ({ ...record, outboxEntry })))
    .filter((record) => !loadedIds.has(record.id) && (!userId || record.userId === userId));

  const data =
    unsentRecords.length > 0 ? [...unsentRecords, ...(pagedQuery.data ?? [])] : pagedQuery.data;
  const query = usePendingList(resource, { ...pagedQuery, data }, sortByDate);
  return { ...query, totalHours: pagedQuery.firstPage?.totalHours ?? undefined };
}

function sortByDate(records: TrainingRecord[]): TrainingRecord[] {
  return [...records].sort((first, second) => second.date.localeCompare(first.date));
}

export function createTrainingRecords(
  orgId: string,
  people: UserSummary[],
  fields: TrainingFields,
): AppThunk<Promise<WriteOutcome>> {
  const records = people.map((user) => ({
    ...fields,
    id: generateId(),
    orgId,
    userId: user.id,
    user,
  }));
  const batch: TrainingBatch = { id: generateId(), records };
  const body = { ...fields, records: records.map(({ id, userId }) => ({ id, userId })) };
  return submitWrite(
    api.endpoints.createTrainingBatch,
    { orgId, body },
    {
      summary: { titleKey, text: fields.title },
      change: { resource: BATCH_RESOURCE, recordId: batch.id, type: 'create', fields: batch },
    },
  );
}

/** While the record's batch is unsent, the write is queued behind it. */
export function updateTrainingRecord(
  record: PendingRecord<TrainingRecord>,
  fields: TrainingFields,
): AppThunk<Promise<WriteOutcome>> {
  const body = pickChangedFields(record, fields);
  return submitWrite(
    api.endpoints.updateTrainingRecord,
    { orgId: record.orgId, recordId: record.id, body },
    {
      orderingKey: record.outboxEntry?.orderingKey,
      summary: { titleKey, text: fields.title },
      change: { resource, recordId: record.id, type: 'update', fields: body },
    },
  );
}

export function deleteTrainingRecord(
  record: PendingRecord<TrainingRecord>,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteTrainingRecord,
    { orgId: record.orgId, recordId: record.id },
    {
      orderingKey: record.outboxEntry?.orderingKey,
      summary: { titleKey, text: record.title },
      change: { resource, recordId: record.id, type: 'delete' },
    },
  );
}
