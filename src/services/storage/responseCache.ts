import { v5 as createNameBasedUuid } from 'uuid';
import type { DeviceServices } from '../device/types';
import type { ScopedStorage } from './scopedStorage';

const INDEX_KEY = 'response-index';
const MAX_ROW_BYTES = 256 * 1024;
const MAX_TOTAL_BYTES = 30 * 1024 * 1024;
const MAX_ENTRY_COUNT = 500;

/** Response bodies by URL. The least recently used ones are evicted. */
export interface ResponseCache {
  /** Resolves to undefined on a miss. */
  read(url: string): Promise<unknown>;
  write(url: string, body: unknown): void;
  remove(matchesUrl: (url: string) => boolean): Promise<void>;
  getTotalBytes(): number;
}

export async function openResponseCache(
  scope: string,
  storage: ScopedStorage,
  { fileStore, crashReporter }: Pick<DeviceServices, 'fileStore' | 'crashReporter'>,
): Promise<ResponseCache> {
  // Maps each URL to its size in bytes. A Map keeps insertion order, so the first is the oldest.
  const index = new Map<string, number>(JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]'));

  function getRowKey(url: string): string {
    return `responses/${createNameBasedUuid(url, createNameBasedUuid.URL)}`;
  }

  function getFilePath(url: string): string {
    return `${scope}/${getRowKey(url)}`;
  }

  function getTotalBytes(): number {
    return [...index.values()].reduce((total, byteCount) => total + byteCount, 0);
  }

  function markAsUsed(url: string, byteCount: number): void {
    index.delete(url);
    index.set(url, byteCount);
  }

  async function removeEntry(url: string): Promise<void> {
    index.delete(url);
    await Promise.all([storage.removeItem(getRowKey(url)), fileStore.deleteFile(getFilePath(url))]);
  }

  function saveIndex(): Promise<void> {
    return storage.setItem(INDEX_KEY, JSON.stringify([...index]));
  }

  async function writeEntry(url: string, json: string): Promise<void> {
    const byteCount = new TextEncoder().encode(json).length;
    markAsUsed(url, byteCount);
    if (byteCount > MAX_ROW_BYTES) await fileStore.writeText(getFilePath(url), json);
    else await storage.setItem(getRowKey(url), json);

    for (const oldestUrl of [...index.keys()]) {
      if (index.size <= MAX_ENTRY_COUNT && getTotalBytes() <= MAX_TOTAL_BYTES) break;
      await removeEntry(oldestUrl);
    }
    await saveIndex();
  }

  async function readEntry(url: string): Promise<unknown> {
    const byteCount = index.get(url);
    if (byteCount === undefined) return undefined;

    markAsUsed(url, byteCount);
    const json = await (byteCount > MAX_ROW_BYTES
      ? fileStore.readText(getFilePath(url))
      : storage.getItem(getRowKey(url)));
    return json === null ? undefined : JSON.parse(json);
  }

  // A cache failure, such as a full disk, must not fail the request that it serves.
  return {
    read: (url) => readEntry(url).catch(crashReporter.reportError),
    write: (url, body) =>
      void writeEntry(url, JSON.stringify(body)).catch(crashReporter.reportError),
    async remove(matchesUrl) {
      await Promise.all([...index.keys()].filter(matchesUrl).map(removeEntry));
      await saveIndex();
    },
    getTotalBytes,
  };
}
