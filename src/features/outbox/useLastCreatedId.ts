import { useState } from 'react';
import { useOutboxEntries } from './usePendingChanges';

/**
 * The id of the last `resource` record that the user created while the caller was mounted. As the
 * `key` of a newest-first list, it returns the list to the top, where that record is.
 */
export function useLastCreatedId(resource: string): string | undefined {
  const queuedId = useOutboxEntries(resource).findLast(({ change }) => change.type === 'create')
    ?.change.recordId;
  const [lastId, setLastId] = useState(queuedId);
  if (queuedId && queuedId !== lastId) setLastId(queuedId);
  return lastId;
}
