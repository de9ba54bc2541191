import { readFile } from 'node:fs/promises';
import contentDisposition from 'content-disposition';
import type { Response } from 'express';
import type { ServerContext } from '../../context.js';
import { NotFoundError } from '../../http/errors.js';
import { THUMBNAIL_MIME } from './images.js';
import type { MediaRow } from './service.js';
import { getMediaPaths } from './storage.js';

function sendFile(response: Response, filePath: string, headers: Record<string, string>): void {
  response.sendFile(filePath, {
    dotfiles: 'allow',
    headers: {
      // A client may keep the bytes, but its ETag is revalidated so that revoked access applies.
      'Cache-Control': 'private, no-cache',
      'Content-Security-Policy': "default-src 'none'; sandbox",
      ...headers,
    },
  });
}

/** Only an image that the server has decoded is served inline under its own type. */
export function sendMedia({ config }: ServerContext, media: MediaRow, response: Response): void {
  const isImage = media.width !== null;
  sendFile(response, getMediaPaths(config, media.storageKey).contentPath, {
    'Content-Type': isImage ? media.mime : 'application/octet-stream',
    'Content-Disposition': contentDisposition(media.name, {
      type: isImage ? 'inline' : 'attachment',
    }),
  });
}

function getThumbnailPath({ config }: ServerContext, media: MediaRow): string {
  if (media.width === null) throw new NotFoundError('Thumbnail', media.id);
  return getMediaPaths(config, media.storageKey).thumbnailPath;
}

export function sendThumbnail(context: ServerContext, media: MediaRow, response: Response): void {
  sendFile(response, getThumbnailPath(context, media), { 'Content-Type': THUMBNAIL_MIME });
}

/** For an `img` element, which cannot send the bearer token. */
export async function readThumbnailDataUri(
  context: ServerContext,
  media: MediaRow,
): Promise<string> {
  const base64 = await readFile(getThumbnailPath(context, media), 'base64');
  return `data:${THUMBNAIL_MIME};base64,${base64}`;
}
