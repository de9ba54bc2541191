import { useState } from 'react';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useTranslation } from '@/src/i18n';
import { toApiError } from '@/src/services/api/apiError';
import { generateId } from '@/src/utils/ids';

/** Resolves to the id of the record. */
type CreateRecord = (
  sendRequest: (id: string) => Promise<unknown>,
  successText: string,
) => Promise<string>;

/** Gives every attempt of a form the same record id, so that a retry cannot create a second record. */
export function useIdempotentCreate(): CreateRecord {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [id] = useState(generateId);

  return async (sendRequest, successText) => {
    try {
      await sendRequest(id);
      showToast(successText);
    } catch (error) {
      if (toApiError(error).code !== 'already_exists') throw error;
      // An earlier attempt was stored but its response was lost. Edits made since then are ignored.
      showToast(t('amount.alreadySent'));
    }
    return id;
  };
}
