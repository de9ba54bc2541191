import { useMemo } from 'react';
import type { QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetNotificationSettingsQuery,
  type NotificationSettings,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { usePendingRecord } from '../outbox/usePendingChanges';

/** Each user has one record of this resource, so the name also serves as its id. */
const RESOURCE = 'notification-settings';

export function useNotificationSettings(): QueryState<NotificationSettings> {
  const query = useGetNotificationSettingsQuery();
  const data = useMemo(() => query.data && { ...query.data, id: RESOURCE }, [query.data]);
  return usePendingRecord(RESOURCE, RESOURCE, { ...query, data });
}

export function saveNotificationSettings(
  changes: Partial<NotificationSettings>,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.updateNotificationSettings,
    { body: changes },
    {
      summary: { titleKey: 'settings.notifications.change', text: '' },
      change: { resource: RESOURCE, recordId: RESOURCE, type: 'update', fields: changes },
    },
  );
}
