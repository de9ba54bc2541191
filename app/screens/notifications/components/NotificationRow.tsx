import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Typography } from '@/src/components/Typography';
import { usePendingLink } from '@/src/features/links/usePendingLink';
import { markNotificationRead } from '@/src/features/notifications/inbox';
import { useTranslation } from '@/src/i18n';
import type { Notification } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { CategoryIcon } from './CategoryIcon';

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t, language, formatRecentTime } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const { openLink } = usePendingLink();
  const { id, category, title, body, orgName, createdAt, isRead, link } = notification;

  function openNotification(): void {
    openLink(link);
    if (!isRead) runAction(() => dispatch(markNotificationRead(id)));
  }

  return (
    <RowFrame leading={<CategoryIcon category={category} />} onPress={openNotification}>
      <Column isFlexible>
        <Typography weight={isRead ? 'regular' : 'semibold'} numberOfLines={2}>
          {title[language]}
        </Typography>
        <Typography variant="secondary" color="secondaryText" numberOfLines={2}>
          {body[language]}
        </Typography>
        <Typography variant="caption" color="secondaryText" numberOfLines={1}>
          {formatRecentTime(createdAt)} · {orgName}
        </Typography>
      </Column>
      {!isRead && (
        <View role="img" aria-label={t('notifications.unread')}>
          <Icon name="ellipse" size={10} color="link" />
        </View>
      )}
    </RowFrame>
  );
}
