import { useContext, type ReactNode } from 'react';
import { useTranslation } from '@/src/i18n';
import { toApiError } from '@/src/services/api/apiError';
import { ScreenSlotsContext } from '../screen/ScreenSlots';
import { EmptyState } from './EmptyState';

/** After 403 or 404 cached data must not stay on screen. After any other error it may. */
export function isAccessError(error: unknown): boolean {
  return error !== undefined && [403, 404].includes(toApiError(error).status);
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t, describeError } = useTranslation();
  const { accessDenied } = useContext(ScreenSlotsContext);
  const { status, code } = toApiError(error);
  const action = { label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry } as const;

  if (status === 403 && accessDenied) return accessDenied;
  if (status === 404) {
    return (
      <EmptyState
        icon="trash"
        tone="neutral"
        title={t('common.gone.title')}
        hint={t('common.gone.hint')}
      />
    );
  }
  if (code === 'network') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('common.offline.title')}
        hint={t('common.offline.hint')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('common.loadFailed')}
      hint={describeError(error)}
      action={action}
    />
  );
}
