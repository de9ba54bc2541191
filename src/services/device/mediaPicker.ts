import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { MediaPicker, PickedFile } from './types';

const MAX_PHOTO_SIZE = 2560;
const JPEG_QUALITY = 0.85;

/** Re-encoding drops the location metadata and converts HEIC, which the server cannot decode. */
async function encodeAsJpeg(asset: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_PHOTO_SIZE) {
    context.resize(
      asset.width > asset.height ? { width: MAX_PHOTO_SIZE } : { height: MAX_PHOTO_SIZE },
    );
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  image.release();
  context.release();

  const baseName = asset.fileName?.replace(/\.[^.]+$/, '') ?? 'Photo';
  const { size } = new File(uri);
  return { uri, name: `${baseName}.jpg`, mime: 'image/jpeg', size, dimensions: { width, height } };
}

/** Works through the photos one at a time, since each decoded bitmap takes tens of megabytes. */
async function encodePhotos(result: ImagePicker.ImagePickerResult): Promise<PickedFile[]> {
  const photos: PickedFile[] = [];
  for (const asset of result.assets ?? []) photos.push(await encodeAsJpeg(asset));
  return photos;
}

export const nativeMediaPicker: MediaPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return 'denied';
    return encodePhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  // The system's photo and document pickers run outside the app and need no permission.
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return encodePhotos(result);
  },

  async pickDocuments(maxCount) {
    const result = await getDocumentAsync({ multiple: maxCount > 1 });
    return (result.assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      name,
      mime: mimeType ?? 'application/octet-stream',
      size: size ?? new File(uri).size,
    }));
  },
};
