import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { discardEntry } from '@/src/features/outbox/outboxStorage';
import type { OutboxEntry } from '@/src/features/outbox/types';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';

/** Returns a function that asks, then drops an unsent change. */
export function useDiscardEntry(): (entry: OutboxEntry) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestConfirmation, runAction } = useFeedback();

  return (entry) =>
    runAction(async () => {
      const isConfirmed = await requestConfirmation({
        icon: 'trash',
        title: t('outbox.discard.title'),
        message: t('outbox.discard.message'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      });
      if (isConfirmed) await dispatch(discardEntry(entry));
    });
}
