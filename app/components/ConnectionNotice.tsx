import type { ReactElement } from 'react';
import { Notice } from '@/src/components/states/Notice';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useTranslation } from '@/src/i18n';
import { useAppSelector } from '@/src/store/hooks';

/** Says, while offline, that the screen's actions are not queued. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) return null;
  return <Notice tone="warning" text={t('common.connectionNeeded')} />;
}
