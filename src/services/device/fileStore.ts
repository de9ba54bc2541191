import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { generateId } from '@/src/utils/ids';
import {
  cacheRemoteFile,
  DOWNLOAD_DIRECTORY_NAME,
  downloadFile,
  getCacheFile,
} from './downloadCache';
import type { FileStore } from './types';

declare global {
  interface FormData {
    /** React Native streams a part of this shape from disk. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

/** A file name holds 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_LENGTH = 62;
const SHARED_DIRECTORY_NAME = 'SharedFiles';
const CACHE_DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  DOWNLOAD_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

function createParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/**
 * Another user chose `name`, so it must not be able to name a directory. The library also leaves
 * `[`, `]`, `|` and `^` unescaped, which Android's URI parser rejects.
 */
function sanitizeFileName(name: string): string {
  const characters = Array.from(name);
  const excessLength = Math.max(characters.length - MAX_FILE_NAME_LENGTH, 0);
  // Removing the middle keeps the extension.
  characters.splice(MAX_FILE_NAME_LENGTH / 2, excessLength);
  return characters.join('').replace(/[/\\:%#?[\]|^]|^\.+/g, '_');
}

export const nativeFileStore: FileStore = {
  async importFile(sourceUri, path) {
    const destination = createParentDirectory(new File(Paths.document, path));
    await new File(sourceUri).copy(destination);
    return destination.uri;
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name, uri }) => ({ name, uri })) : [];
  },

  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },

  readBase64: (uri) => new File(uri).base64(),

  async writeText(path, text) {
    createParentDirectory(new File(Paths.document, path)).write(text);
  },

  async deleteFile(path) {
    deleteIfPresent(new File(Paths.document, path));
  },

  async deleteDirectory(directoryPath) {
    deleteIfPresent(new Directory(Paths.document, directoryPath));
  },

  async appendFilePart(form, { uri, mime }) {
    // The part's name would be percent-encoded, so the real one goes in the `fileName` field.
    form.append('file', { uri, name: 'upload', type: mime });
  },

  cacheRemoteFile,

  isRemoteFileCached: async (url) => getCacheFile(url).exists,

  async shareRemoteFile(url, headers, { name, mime }) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, generateId(), sanitizeFileName(name));
    const cacheFile = getCacheFile(url);
    createParentDirectory(file);
    if (cacheFile.exists) await cacheFile.copy(file);
    else await downloadFile(url, file, headers);
    await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
  },

  getCacheBytes: async () => Paths.cache.size ?? 0,

  async clearCaches() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
