import type { ReactElement } from 'react';
import { Notice } from '@/src/components/states/Notice';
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
  const action = entries.length > 0 && {
    label: t('common.view'),
    onPress: () => navigation.navigate('UnsentChanges'),
  };

  if (isOffline) {
    const text =
      pendingCount > 0
        ? t('outbox.offlineWithChanges', { count: pendingCount })
        : t('outbox.offline');
    return (
      <Notice isBanner tone="warning" icon="cloud-offline-outline" text={text} action={action} />
    );
  }
  if (failedCount === 0) return null;
  return (
    <Notice
      isBanner
      tone="danger"
      text={t('outbox.failedCount', { count: failedCount })}
      action={action}
    />
  );
}
