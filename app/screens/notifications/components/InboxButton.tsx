import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Badge } from '@/src/components/Badge';
import { IconButton } from '@/src/components/IconButton';
import { useTranslation } from '@/src/i18n';
import { useGetInboxQuery } from '@/src/services/api/generated';

export function InboxButton(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { data: inbox } = useGetInboxQuery();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        color="onPrimary"
        label={t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Badge count={inbox?.unreadCount ?? 0} style={styles.badge} />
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
