import { rename, writeFile } from 'node:fs/promises';
import sharp, { type Metadata, type Sharp } from 'sharp';
import type { MediaPaths } from './storage.js';

const THUMBNAIL_SIZE = 720;
const MAX_PIXEL_COUNT = 110_000_000;
// SVG is left out: it can hold scripts, so it is only ever served as a download.
const IMAGE_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

export const THUMBNAIL_MIME = 'image/webp';

// Each upload is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

export interface ImageProperties {
  mime: string;
  width: number;
  height: number;
}

function openImage(filePath: string): Sharp {
  return sharp(filePath, { autoOrient: true, failOn: 'none', limitInputPixels: MAX_PIXEL_COUNT });
}

/** Returns null for a file that sharp cannot decode, which is then stored as a document. */
async function decodeImage(
  filePath: string,
): Promise<{ metadata: Metadata; thumbnail: Buffer } | null> {
  try {
    const metadata = await openImage(filePath).metadata();
    if (!IMAGE_FORMATS.includes(metadata.format)) return null;

    const thumbnail = await openImage(filePath)
      .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
    return { metadata, thumbnail };
  } catch {
    return null;
  }
}

/** Writes the thumbnail and, unless `keepOriginal` is set, removes EXIF, XMP and IPTC metadata. */
export async function processImage(
  { contentPath, thumbnailPath, temporaryPath }: MediaPaths,
  keepOriginal: boolean,
): Promise<ImageProperties | null> {
  const image = await decodeImage(contentPath);
  if (!image) return null;

  const { format, autoOrient, exif, xmp, iptc } = image.metadata;
  await writeFile(thumbnailPath, image.thumbnail);
  if (!keepOriginal && (exif ?? xmp ?? iptc)) {
    await openImage(contentPath).keepIccProfile().toFormat(format).toFile(temporaryPath);
    await rename(temporaryPath, contentPath);
  }
  return { mime: `image/${format}`, width: autoOrient.width, height: autoOrient.height };
}
