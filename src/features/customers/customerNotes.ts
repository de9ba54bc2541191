import { usePagedQuery, type ListQuery } from '@/src/hooks/usePagedQuery';
import {
  api,
  type Customer,
  type CustomerNote,
  type UserSummary,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import type { PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { useIsCreateUnsent, usePendingList } from '../outbox/usePendingChanges';
import { toUserSummary } from '../profile/profile';
import { mergeById } from './customerRules';

const RESOURCE = 'customer-notes';
/** The maximum length of `Customer.notes`. */
const RECENT_NOTE_COUNT = 3;

export type NoteValues = Pick<CustomerNote, 'kind' | 'text'>;

interface ContactLog extends Pick<ListQuery<CustomerNote>, 'refetch' | 'fetchNextPage'> {
  /** Newest first. */
  notes: PendingRecord<CustomerNote>[];
  /** Earlier notes may exist, and they could not be loaded. */
  isIncomplete: boolean;
}

/** Without a current response, the log includes the recent notes that `customer` carries. */
export function useContactLog(customer: Customer): ContactLog {
  const { id: customerId, orgId, notes: recentNotes } = customer;
  const skip = useIsCreateUnsent('customers', customerId);
  const query = usePagedQuery(api.endpoints.listCustomerNotes, { orgId, customerId }, { skip });
  const { data, error, refetch, fetchNextPage } = query;
  const storedNotes = data && !error ? data : mergeById(recentNotes, data);
  const notes = usePendingList(RESOURCE, { ...query, data: storedNotes }).data ?? [];

  return {
    notes: notes
      .filter((note) => note.customerId === customerId)
      .sort((first, second) => Date.parse(second.at) - Date.parse(first.at)),
    isIncomplete: Boolean(error) && !data && recentNotes.length === RECENT_NOTE_COUNT,
    refetch,
    fetchNextPage,
  };
}

export function addCustomerNote(
  { id: customerId, orgId }: Customer,
  author: UserSummary,
  values: NoteValues,
): AppThunk<Promise<WriteOutcome>> {
  const body = { ...values, id: generateId() };
  const fields: CustomerNote = {
    ...body,
    customerId,
    at: new Date().toISOString(),
    userId: author.id,
    user: toUserSummary(author),
    canEdit: true,
    canDelete: true,
  };
  return submitWrite(
    api.endpoints.createCustomerNote,
    { orgId, customerId, body },
    {
      orderingKey: customerId,
      summary: { titleKey: 'customers.log.add', text: values.text },
      change: { resource: RESOURCE, recordId: body.id, type: 'create', fields },
    },
  );
}

export function editCustomerNote(
  orgId: string,
  { id, customerId }: CustomerNote,
  values: NoteValues,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.updateCustomerNote,
    { orgId, customerId, noteId: id, body: values },
    {
      orderingKey: customerId,
      summary: { titleKey: 'customers.log.edit', text: values.text },
      change: { resource: RESOURCE, recordId: id, type: 'update', fields: values },
    },
  );
}

export function deleteCustomerNote(
  orgId: string,
  { id, customerId, text }: CustomerNote,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteCustomerNote,
    { orgId, customerId, noteId: id },
    {
      orderingKey: customerId,
      summary: { titleKey: 'customers.log.delete', text },
      change: { resource: RESOURCE, recordId: id, type: 'delete' },
    },
  );
}
