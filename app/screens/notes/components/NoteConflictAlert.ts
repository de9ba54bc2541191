import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { entrySent } from '@/src/features/outbox/outboxSlice';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';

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
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();

  useEffect(() => {
    const listener = {
      actionCreator: entrySent,
      effect({ payload: { entry, response } }: ReturnType<typeof entrySent>): void {
        if (entry.change.resource === 'notes' && hasConflictCopy(response))
          showToast(t('notes.conflict.alert'));
      },
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, showToast, t]);
  return null;
}
