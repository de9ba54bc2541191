import { useAllPages } from '@/src/hooks/useAllPages';
import type { ListQuery } from '@/src/hooks/usePagedQuery';
import { api, type CalendarException } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { addDays } from '@/src/utils/dates';
import { generateId } from '@/src/utils/ids';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { usePendingList } from '../outbox/usePendingChanges';

const resource = 'calendar-exceptions';
const titleKey = 'attendance.exceptions.title';

export type ExceptionFields = Pick<CalendarException, 'date' | 'type' | 'name'>;

/** Lists those from `today` on, nearest first, and then the past ones, nearest first. */
export function useCalendarExceptions(today: string): ListQuery<PendingRecord<CalendarException>> {
  const query = usePendingList(
    resource,
    useAllPages(api.endpoints.listCalendarExceptions, { orgId: useCurrentOrg().id }),
  );
  if (!query.data) return query;

  const exceptions = [...query.data].sort((first, second) => (first.date < second.date ? -1 : 1));
  return {
    ...query,
    data: [
      ...exceptions.filter(({ date }) => date >= today),
      ...exceptions.filter(({ date }) => date < today).reverse(),
    ],
  };
}

function createException(orgId: string, fields: ExceptionFields): AppThunk<Promise<WriteOutcome>> {
  const body = { ...fields, id: generateId() };
  return submitWrite(
    api.endpoints.createCalendarException,
    { orgId, body },
    {
      summary: { titleKey, text: body.name },
      change: { resource, recordId: body.id, type: 'create', fields: { ...body, orgId } },
    },
  );
}

/** Creates one exception per date from `fields.date` to `lastDate`. */
export function createExceptionRange(
  orgId: string,
  fields: ExceptionFields,
  lastDate: string,
): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch) => {
    const writes: Promise<WriteOutcome>[] = [];
    for (let date = fields.date; date <= lastDate; date = addDays(date, 1)) {
      writes.push(dispatch(createException(orgId, { ...fields, date })));
    }
    const outcomes = await Promise.all(writes);
    return outcomes.includes('queued') ? 'queued' : 'sent';
  };
}

export function updateException(
  { orgId, id, ...previousFields }: CalendarException,
  fields: ExceptionFields,
): AppThunk<Promise<WriteOutcome>> {
  const body = pickChangedFields(previousFields, fields);
  return submitWrite(
    api.endpoints.updateCalendarException,
    { orgId, exceptionId: id, body },
    {
      summary: { titleKey, text: fields.name },
      change: { resource, recordId: id, type: 'update', fields: body },
    },
  );
}

export function deleteException({
  orgId,
  id,
  name,
}: CalendarException): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteCalendarException,
    { orgId, exceptionId: id },
    { summary: { titleKey, text: name }, change: { resource, recordId: id, type: 'delete' } },
  );
}
