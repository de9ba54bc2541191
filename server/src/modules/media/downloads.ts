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

export function sendThumbnail(
  { config }: ServerContext,
  media: MediaRow,
  response: Response,
): void {
  if (media.width === null) throw new NotFoundError('Thumbnail', media.id);

  const { thumbnailPath } = getMediaPaths(config, media.storageKey);
  sendFile(response, thumbnailPath, { 'Content-Type': THUMBNAIL_MIME });
}
