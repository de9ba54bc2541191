import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { findMergeCandidate, mergeEntries } from './outboxRules';
import {
  entriesSaved,
  entryRemoved,
  selectOutboxEntries,
  selectUnsentEntries,
} from './outboxSlice';
import type { NewOutboxEntry, OutboxEntry } from './types';

export const OUTBOX_KEY_PREFIX = 'outbox/';

export function restoreOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, stagedFiles }) => {
    const entries = await storage.readRows<OutboxEntry>(OUTBOX_KEY_PREFIX);
    await stagedFiles.restoreFiles(entries.flatMap((entry) => entry.uploads));
    dispatch(entriesSaved(entries));
  };
}

/** Updates the store at once, and resolves when the entry's row is written. */
export function saveEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage }) => {
    // Started first: the dispatch may start the sender, whose own write must come after this one.
    const write = storage.setItem(OUTBOX_KEY_PREFIX + entry.id, JSON.stringify(entry));
    dispatch(entriesSaved([entry]));
    return write;
  };
}

export interface EnqueueResult {
  entryId: string;
  isMerged: boolean;
}

/** Rejects, leaving the outbox as it was, when the entry cannot be stored. */
export function enqueueEntry(newEntry: NewOutboxEntry): AppThunk<Promise<EnqueueResult>> {
  return async (dispatch, getState, { stagedFiles }) => {
    const entries = selectOutboxEntries(getState());
    const appendedEntry: OutboxEntry = {
      ...newEntry,
      formatVersion: 1,
      id: generateId(),
      position: (entries.at(-1)?.position ?? 0) + 1,
      uploads: [],
      status: 'pending',
      attemptCount: 0,
      mayBeApplied: false,
      error: null,
    };
    const previousEntry = findMergeCandidate(entries, appendedEntry);
    const mergedEntry = previousEntry && mergeEntries(previousEntry, appendedEntry);
    const entry = mergedEntry ?? appendedEntry;
    const uploads = stagedFiles.findReferences(JSON.stringify(entry.operation));

    try {
      await dispatch(saveEntry({ ...entry, uploads }));
    } catch (error) {
      dispatch(mergedEntry ? entriesSaved([previousEntry]) : entryRemoved(entry.id));
      throw error;
    }
    return { entryId: entry.id, isMerged: entry !== appendedEntry };
  };
}

export function retryEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return saveEntry({ ...entry, status: 'pending', attemptCount: 0, error: null });
}

/** Also cancels a running upload. Discarding a create discards the later edits of its record. */
export function discardEntry({ id, change }: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, stagedFiles }) => {
    const discardedEntries = selectUnsentEntries(getState()).filter(
      (entry) =>
        entry.id === id || (change.type === 'create' && entry.change.recordId === change.recordId),
    );
    for (const entry of [...discardedEntries].reverse()) dispatch(entryRemoved(entry.id));
    for (const entry of discardedEntries) await storage.removeItem(OUTBOX_KEY_PREFIX + entry.id);

    const remainingUploads = selectUnsentEntries(getState()).flatMap((entry) => entry.uploads);
    for (const upload of discardedEntries.flatMap((entry) => entry.uploads)) {
      if (!remainingUploads.some(({ url }) => url === upload.url)) {
        await stagedFiles.removeFile(upload);
      }
    }
  };
}
