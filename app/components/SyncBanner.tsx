import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/src/components/states/Notice';
import { SPACING } from '@/src/constants/theme';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { selectUnsentEntries } from '@/src/features/outbox/outboxSlice';
import { useTranslation } from '@/src/i18n';
import { useAppSelector } from '@/src/store/hooks';
import { useRootNavigation } from '../navigation/useRootNavigation';

/** Says on every screen that the app is offline or that changes could not be sent. */
export function SyncBanner(): ReactElement | null {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const entries = useAppSelector(selectUnsentEntries);
  const failedCount = entries.filter((entry) => entry.status === 'failed').length;
  const pendingCount = entries.length - failedCount;
  if (!isOffline && failedCount === 0) return null;

  const action = entries.length > 0 && {
    label: t('common.view'),
    onPress: () => navigation.navigate('UnsentChanges'),
  };
  const offlineText =
    pendingCount > 0
      ? t('outbox.offlineWithChanges', { count: pendingCount })
      : t('outbox.offline');
  return (
    <View style={styles.container}>
      {isOffline ? (
        <Notice tone="warning" icon="cloud-offline-outline" text={offlineText} action={action} />
      ) : (
        <Notice
          tone="danger"
          text={t('outbox.failedCount', { count: failedCount })}
          action={action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
