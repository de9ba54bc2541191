import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';
import type { AppThunk } from '@/src/store/types';

interface DeletionOptions {
  title: string;
  message: string;
  deletion: AppThunk<Promise<unknown>>;
  /** Runs before the record disappears, so that its screen can close first. */
  onConfirm?: () => void;
}

/** Returns a function that asks for confirmation, dispatches `deletion` and reports success. */
export function useConfirmedDeletion(): (options: DeletionOptions) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestConfirmation, runAction } = useFeedback();

  return async ({ title, message, deletion, onConfirm }) => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    onConfirm?.();
    runAction(() => dispatch(deletion), t('common.deleted'));
  };
}
