import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from '@/src/i18n';
import { toApiError } from '@/src/services/api/apiError';
import { useReportUnavailableContent } from '../screen/contentAccess';
import { ScreenSlotsContext } from '../screen/ScreenSlots';
import { EmptyState } from './EmptyState';

/** After 403 or 404 cached data must not stay on screen. After any other error it may. */
export function isAccessError(error: unknown): boolean {
  return error !== undefined && [403, 404].includes(toApiError(error).status);
}

function AccessErrorState({ isDenied }: { isDenied: boolean }): ReactNode {
  const { t } = useTranslation();
  const { accessDenied } = useContext(ScreenSlotsContext);
  useReportUnavailableContent();

  if (isDenied && accessDenied) return accessDenied;
  return (
    <EmptyState
      icon="trash"
      tone="neutral"
      title={t('common.gone.title')}
      hint={t('common.gone.hint')}
    />
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t, describeError } = useTranslation();
  const { status, code } = toApiError(error);
  const action = { label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry } as const;

  if (isAccessError(error)) return <AccessErrorState isDenied={status === 403} />;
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
