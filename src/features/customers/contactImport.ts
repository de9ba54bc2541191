import { addListener, removeListener } from '@reduxjs/toolkit';
import { api, type ContactImportResult, type ImportedContact } from '@/src/services/api/generated';
import type { Unsubscribe } from '@/src/services/device/types';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { entrySent, selectUnsentEntries } from '../outbox/outboxSlice';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import type { OutboxEntry } from '../outbox/types';
import { useOutboxEntries } from '../outbox/usePendingChanges';

const RESOURCE = 'contact-imports';
/** A batch is one outbox entry, whose storage row must stay under Android's limit of 2 MB. */
const BATCH_SIZE = 5000;
const SUMMARY_NAME_COUNT = 20;

export function importContacts(
  orgId: string,
  contacts: ImportedContact[],
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const writes: Promise<WriteOutcome>[] = [];
    for (let offset = 0; offset < contacts.length; offset += BATCH_SIZE) {
      const batch = contacts.slice(offset, offset + BATCH_SIZE);
      const names = batch.slice(0, SUMMARY_NAME_COUNT).map(({ name }) => name);
      const write = submitWrite(
        api.endpoints.importContacts,
        { orgId, body: { contacts: batch } },
        {
          summary: { titleKey: 'customers.import.title', text: names.join('\n') },
          change: { resource: RESOURCE, recordId: generateId(), type: 'create' },
        },
      );
      writes.push(dispatch(write));
    }
    await Promise.all(writes);
  };
}

export function useUnsentImport(): OutboxEntry | undefined {
  return useOutboxEntries(RESOURCE).find(({ status }) => status !== 'sent');
}

function isImportResult(response: unknown): response is ContactImportResult {
  return typeof response === 'object' && response !== null && 'addedCount' in response;
}

function sumResults(results: ContactImportResult[]): ContactImportResult {
  return results.reduce((total, result) => ({
    addedCount: total.addedCount + result.addedCount,
    skippedCount: total.skippedCount + result.skippedCount,
  }));
}

/**
 * Calls `listener` with the totals when the last queued batch is sent. The totals are null when a
 * response was lost, since the server answers a repeated request without a body.
 */
export function subscribeToImportResults(
  listener: (result: ContactImportResult | null) => void,
): AppThunk<Unsubscribe> {
  return (dispatch, getState) => {
    let responses: unknown[] = [];

    function handleSentEntry({ payload }: ReturnType<typeof entrySent>): void {
      if (payload.entry.change.resource !== RESOURCE) return;

      responses.push(payload.response);
      const hasPendingBatch = selectUnsentEntries(getState()).some(
        ({ change, status }) => change.resource === RESOURCE && status === 'pending',
      );
      if (hasPendingBatch) return;

      listener(responses.every(isImportResult) ? sumResults(responses) : null);
      responses = [];
    }

    const options = { actionCreator: entrySent, effect: handleSentEntry };
    dispatch(addListener(options));
    return () => void dispatch(removeListener(options));
  };
}
