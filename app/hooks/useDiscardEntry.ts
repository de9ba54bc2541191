import { discardEntry } from '@/src/features/outbox/outboxStorage';
import type { OutboxEntry } from '@/src/features/outbox/types';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';
import { useWriteActions } from './useWriteActions';

/** Returns a function that asks, then drops an unsent change. */
export function useDiscardEntry(): (entry: OutboxEntry) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirmAction } = useWriteActions();

  return (entry) =>
    confirmAction(
      {
        icon: 'trash',
        title: t('outbox.discard.title'),
        message: t('outbox.discard.message'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      },
      () => dispatch(discardEntry(entry)),
    );
}
