import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Badge } from '@/src/components/Badge';
import { IconButton } from '@/src/components/IconButton';
import { useUnreadNotificationCount } from '@/src/features/notifications/inbox';
import { useTranslation } from '@/src/i18n';

export function InboxButton(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        color="onPrimary"
        label={t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Badge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    end: -2,
    pointerEvents: 'none',
    transform: [{ scale: 0.85 }],
  },
});
