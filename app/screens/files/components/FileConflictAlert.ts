import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { hasEndpoint } from '@/src/features/files/pendingFiles';
import { useSentEntryListener } from '@/src/features/outbox/useSentEntryListener';
import { useTranslation } from '@/src/i18n';
import type { FileItemDetail } from '@/src/services/api/generated';

function isFileItemDetail(response: unknown): response is FileItemDetail {
  return typeof response === 'object' && response !== null && 'replacedVersion' in response;
}

/** Warns on whichever screen is open. The file's screen and the inbox link to the replaced version. */
export function FileConflictAlert(): null {
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  useSentEntryListener((entry, response) => {
    if (!hasEndpoint(entry, 'saveFileText') || !isFileItemDetail(response)) return;

    const name = response.replacedVersion?.author.displayName;
    if (name) showToast(t('files.conflict.alert', { name, fileName: response.name }), 'danger');
  });
  return null;
}
