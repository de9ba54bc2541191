import { open, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../../config.js';

export interface MediaPaths {
  contentPath: string;
  thumbnailPath: string;
  /** Holds a photo while it is being re-encoded. */
  temporaryPath: string;
}

export function getMediaPaths(config: Config, storageKey: string): MediaPaths {
  const contentPath = path.join(config.MEDIA_DIRECTORY, storageKey);
  return {
    contentPath,
    thumbnailPath: `${contentPath}.thumbnail`,
    temporaryPath: `${contentPath}.tmp`,
  };
}

/** Flushes a file to disk, so that it survives a power failure, and returns its size in bytes. */
export async function syncFile(filePath: string): Promise<number> {
  const file = await open(filePath, 'r+');
  try {
    await file.sync();
    return (await file.stat()).size;
  } finally {
    await file.close();
  }
}

export async function deleteMediaFiles(config: Config, storageKey: string): Promise<void> {
  const { contentPath, thumbnailPath, temporaryPath } = getMediaPaths(config, storageKey);
  await Promise.all(
    [contentPath, thumbnailPath, temporaryPath].map((filePath) => rm(filePath, { force: true })),
  );
}
