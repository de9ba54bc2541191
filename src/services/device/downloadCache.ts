import { Directory, File, Paths } from 'expo-file-system';
import { v5 as createNameBasedUuid } from 'uuid';
import { generateId } from '@/src/utils/ids';

export const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
const MAX_TOTAL_BYTES = 200 * 1024 * 1024;

/** A task waits 60 seconds for data. `File.downloadFileAsync` waits 10 on Android, too few for a large export. */
export async function downloadFile(
  url: string,
  file: File,
  headers: Record<string, string>,
): Promise<void> {
  await File.createDownloadTask(url, file, { headers, sessionType: 'foreground' }).downloadAsync();
}

/** The file exists only after `cacheRemoteFile` has downloaded all of `url`. */
export function getCacheFile(url: string): File {
  const name = createNameBasedUuid(url, createNameBasedUuid.URL);
  return new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, name);
}

function evictOldestFiles(directory: Directory): void {
  const newestFirst = directory
    .list()
    .filter((entry) => entry instanceof File)
    .sort((first, second) => (second.lastModified ?? 0) - (first.lastModified ?? 0));

  let totalBytes = 0;
  for (const file of newestFirst) {
    totalBytes += file.size;
    if (totalBytes > MAX_TOTAL_BYTES) file.delete();
  }
}

export async function cacheRemoteFile(url: string, headers: Record<string, string>): Promise<void> {
  const cacheFile = getCacheFile(url);
  if (cacheFile.exists) return;

  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  // Android leaves a partial file at the destination of a failed download.
  const temporaryFile = new File(directory, generateId());
  await downloadFile(url, temporaryFile, headers);
  await temporaryFile.move(cacheFile, { overwrite: true });
  evictOldestFiles(directory);
}
