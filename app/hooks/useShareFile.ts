import { useState } from 'react';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import type { FileDescriptor } from '@/src/services/device/types';
import { useAppSelector } from '@/src/store/hooks';

interface FileSharing {
  isSharing: boolean;
  /** Downloads the server-relative `url` and opens the system share sheet. */
  shareFile: (file: FileDescriptor & { url: string }) => void;
}

export function useShareFile(): FileSharing {
  const { t } = useTranslation();
  const { device, session, authHeaders, stagedFiles } = useServices();
  const { runAction, showToast } = useFeedback();
  const isOffline = useAppSelector(selectIsOffline);
  const [isSharing, setIsSharing] = useState(false);

  async function openShareSheet(url: string, file: FileDescriptor): Promise<void> {
    const isAvailable = !isOffline || (await device.fileStore.isRemoteFileCached(url));
    if (isAvailable) await device.fileStore.shareRemoteFile(url, authHeaders, file);
    else showToast(t('common.errors.network'), 'danger');
  }

  return {
    isSharing,
    shareFile(file) {
      if (stagedFiles.findLocalUri(file.url)) return showToast(t('media.notUploaded'), 'danger');

      setIsSharing(true);
      runAction(() =>
        openShareSheet(session.serverUrl + file.url, file).finally(() => setIsSharing(false)),
      );
    },
  };
}
