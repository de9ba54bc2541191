import { useMemo } from 'react';
import { usePagedQuery, type ListQuery } from '@/src/hooks/usePagedQuery';
import { api, useGetInboxQuery, type Notification } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { applyPendingChanges } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { useOutboxEntries, usePendingList } from '../outbox/usePendingChanges';

const INBOX_ID = 'inbox';

export function useNotificationList({ skip = false } = {}): ListQuery<Notification> {
  const query = usePendingList(
    'notifications',
    usePagedQuery(api.endpoints.listNotifications, {}, { skip }),
  );
  const inboxEntries = useOutboxEntries(INBOX_ID);

  const data = useMemo(() => {
    const [inbox] = applyPendingChanges([{ id: INBOX_ID, readUntil: '' }], inboxEntries, INBOX_ID);
    return query.data?.map((item) =>
      inbox && item.createdAt <= inbox.readUntil ? { ...item, isRead: true } : item,
    );
  }, [query.data, inboxEntries]);
  return { ...query, data };
}

/** The server's count, less what has been marked as read but not yet sent. */
export function useUnreadNotificationCount(): number {
  const serverCount = useGetInboxQuery().data?.unreadCount ?? 0;
  const isInboxMarked = useOutboxEntries(INBOX_ID).length > 0;
  const unsentMarks = useOutboxEntries('notifications').filter(({ status }) => status !== 'sent');
  return isInboxMarked ? 0 : Math.max(serverCount - unsentMarks.length, 0);
}

export function markNotificationRead(notificationId: string): AppThunk<Promise<WriteOutcome>> {
  const body = { isRead: true };
  return submitWrite(
    api.endpoints.updateNotification,
    { notificationId, body },
    {
      summary: { titleKey: 'notifications.markRead', text: '' },
      change: { resource: 'notifications', recordId: notificationId, type: 'update', fields: body },
    },
  );
}

export function markInboxRead(readUntil: string): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.markInboxRead,
    { body: { readUntil } },
    {
      summary: { titleKey: 'notifications.markAllRead', text: '' },
      change: { resource: INBOX_ID, recordId: INBOX_ID, type: 'update', fields: { readUntil } },
    },
  );
}
