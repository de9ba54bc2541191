import { openSettings } from 'expo-linking';
import type { SheetAction } from '@/src/components/overlays/ActionSheet';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { MAX_UPLOAD_BYTES } from '@/src/constants/limits';
import { runSystemActivity } from '@/src/features/appLock/appLockSlice';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import type { Attachment } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

const SOURCES = [
  { name: 'camera', icon: 'camera', color: 'blue', method: 'takePhoto' },
  { name: 'library', icon: 'images', color: 'green', method: 'pickPhotos' },
  { name: 'documents', icon: 'document', color: 'amber', method: 'pickDocuments' },
] as const;

export interface MediaPickerOptions {
  maxCount: number;
  isPhotoOnly?: boolean;
  /** Gets staged files. Put their `url` in a queued write and the outbox uploads them. */
  onPick: (attachments: Attachment[]) => unknown;
  extraActions?: (SheetAction | false)[];
}

/** Returns a function that offers the camera, the photo library and the document picker. */
export function useMediaPicker(): (options: MediaPickerOptions) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device, stagedFiles } = useServices();
  const { showActions, showToast, requestConfirmation } = useFeedback();

  async function pickFiles(
    source: (typeof SOURCES)[number],
    { maxCount, onPick }: MediaPickerOptions,
  ): Promise<void> {
    const files = await dispatch(
      runSystemActivity(() => device.mediaPicker[source.method](maxCount)),
    );
    if (files === 'denied') {
      const shouldOpenSettings = await requestConfirmation({
        icon: source.icon,
        title: t(`media.denied.${source.name}`),
        message: t('media.denied.message'),
        confirmLabel: t('common.openSettings'),
      });
      if (shouldOpenSettings) await openSettings();
      return;
    }

    const oversizedFile = files.find((file) => file.size > MAX_UPLOAD_BYTES);
    const acceptedFiles = files.filter((file) => file.size <= MAX_UPLOAD_BYTES);
    if (acceptedFiles.length > maxCount) {
      showToast(t('media.tooMany', { count: maxCount }), 'danger');
    }
    if (oversizedFile) showToast(t('media.tooLarge', { name: oversizedFile.name }), 'danger');

    const attachments = await Promise.all(
      acceptedFiles.slice(0, maxCount).map(stagedFiles.stageFile),
    );
    if (attachments.length > 0) await onPick(attachments);
  }

  return (options) => {
    const sources = SOURCES.filter((source) => !options.isPhotoOnly || source.name !== 'documents');
    const sourceActions = sources.map((source) => ({
      ...source,
      label: t(`media.sources.${source.name}`),
      onPress: () => pickFiles(source, options),
    }));
    showActions({ actions: [...sourceActions, ...(options.extraActions ?? [])] });
  };
}
