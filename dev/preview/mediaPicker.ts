import type { MediaPicker, PickedFile, PickResult } from '@/src/services/device/types';
import { isPermissionDenied } from './settings';

async function describeFile(file: File, isPhoto: boolean): Promise<PickedFile> {
  const bitmap = isPhoto ? await createImageBitmap(file) : undefined;
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type || 'application/octet-stream',
    size: file.size,
    dimensions: bitmap && { width: bitmap.width, height: bitmap.height },
  };
}

async function chooseFiles(
  source: 'camera' | 'photos' | 'documents',
  maxCount: number,
): Promise<PickResult> {
  if (isPermissionDenied(source)) return 'denied';

  const isPhoto = source !== 'documents';
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: maxCount > 1,
    accept: isPhoto ? 'image/*' : '',
  });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], (file) => describeFile(file, isPhoto)));
}

export const browserMediaPicker: MediaPicker = {
  takePhoto: () => chooseFiles('camera', 1),
  pickPhotos: (maxCount) => chooseFiles('photos', maxCount),
  pickDocuments: (maxCount) => chooseFiles('documents', maxCount),
};
