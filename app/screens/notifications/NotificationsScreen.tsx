import type { ReactElement } from 'react';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { markInboxRead, useNotificationList } from '@/src/features/notifications/inbox';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';
import { NotificationRow } from './components/NotificationRow';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const query = useNotificationList();
  const newestNotification = query.data?.[0];

  return (
    <Screen
      title={t('notifications.title')}
      actions={[
        newestNotification && {
          icon: 'checkmark-done',
          label: t('notifications.markAllRead'),
          onPress: () => runAction(() => dispatch(markInboxRead(newestNotification.createdAt))),
        },
      ]}
    >
      <QueryList
        query={query}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        emptyState={
          <EmptyState
            icon="notifications"
            title={t('notifications.empty.title')}
            hint={t('notifications.empty.hint')}
          />
        }
      />
    </Screen>
  );
}
