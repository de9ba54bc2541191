import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { nativeMediaPicker } from './mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 1234;
  },
}));

it('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeMediaPicker.takePhoto()).toBe('denied');
});

it('re-encodes a large HEIC photo as a smaller JPEG', async () => {
  const image = {
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: `file:///out.${format}`, width: 1920, height: 2560 }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///in.heic', fileName: 'IMG_1.HEIC', width: 3024, height: 4032 }],
  });

  const files = await nativeMediaPicker.pickPhotos(9);

  expect(context.resize).toHaveBeenCalledWith({ height: 2560 });
  expect(files).toMatchObject([
    { uri: 'file:///out.jpeg', name: 'IMG_1.jpg', mime: 'image/jpeg', size: 1234 },
  ]);
});

it('returns no file when the document picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeMediaPicker.pickDocuments(1)).toEqual([]);
});
