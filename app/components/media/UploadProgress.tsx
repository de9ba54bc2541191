import type { ReactElement } from 'react';
import { ProgressIndicator } from '@/src/components/ProgressIndicator';
import { useAppSelector } from '@/src/store/hooks';

/** Shows nothing unless the file is being uploaded right now. */
export function UploadProgress({ attachmentId }: { attachmentId: string }): ReactElement | null {
  const fraction = useAppSelector((state) => state.outbox.uploadProgress[attachmentId]);
  return fraction === undefined ? null : <ProgressIndicator fraction={fraction} />;
}
