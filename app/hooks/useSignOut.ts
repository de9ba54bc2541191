import { selectUnsentEntries } from '@/src/features/outbox/outboxSlice';
import { useSessionManager } from '@/src/features/session/useSessionManager';
import { useTranslation } from '@/src/i18n';
import { useAppSelector } from '@/src/store/hooks';
import { useWriteActions } from './useWriteActions';

/** Returns a function that asks first, and says how many unsent changes would be lost. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { confirmAction } = useWriteActions();
  const sessionManager = useSessionManager();
  const unsentCount = useAppSelector((state) => selectUnsentEntries(state).length);

  return () =>
    confirmAction(
      {
        icon: 'log-out',
        title: t('account.signOut.title'),
        message:
          unsentCount > 0
            ? t('account.signOut.unsent', { count: unsentCount })
            : t('account.signOut.message'),
        confirmLabel: t('account.signOut.action'),
        isDestructive: true,
      },
      () => sessionManager.signOut({ keepsUnsentEdits: false }),
    );
}
