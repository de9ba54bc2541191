import type { ReactElement } from 'react';
import { Notice } from '@/src/components/states/Notice';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useTranslation } from '@/src/i18n';
import { useAppSelector } from '@/src/store/hooks';

/** Renders only while offline. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <Notice tone="warning" icon="cloud-offline-outline" text={t('approvals.connectionNeeded')} />
  ) : null;
}
