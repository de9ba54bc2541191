import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useSentEntryListener } from '@/src/features/outbox/useSentEntryListener';
import { useTranslation } from '@/src/i18n';

function hasConflictCopy(response: unknown): boolean {
  return (
    typeof response === 'object' &&
    response !== null &&
    'conflictCopyId' in response &&
    response.conflictCopyId !== null
  );
}

/** Reports a conflict on whichever screen is open, since a queued save may be sent long after editing. */
export function NoteConflictAlert(): null {
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  useSentEntryListener((entry, response) => {
    if (entry.change.resource === 'notes' && hasConflictCopy(response)) {
      showToast(t('notes.conflict.alert'));
    }
  });
  return null;
}
