import { createReadStream } from 'node:fs';
import { buffer as readStream } from 'node:stream/consumers';
import type { Config } from '../../config.js';
import { ConflictError, HttpError } from '../../http/errors.js';
import { MAX_EDITABLE_TEXT_BYTES, type TextContent } from './schemas.js';
import type { MediaRow } from './service.js';
import { getMediaPaths } from './storage.js';

const BYTE_ORDER_MARK = '\uFEFF';

/** What `readTextContent` removes from a file's text and `encodeText` puts back. */
interface TextConventions {
  hasByteOrderMark: boolean;
  usesCrlf: boolean;
}

const DEFAULT_CONVENTIONS: TextConventions = { hasByteOrderMark: false, usesCrlf: false };

/** Returns null unless `bytes` are UTF-8 text. UTF-16 often decodes, but then contains NUL. */
function decodeText(bytes: Buffer, isTruncated: boolean): string | null {
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
    const text = decoder.decode(bytes, { stream: isTruncated });
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}

/** Reads at most `MAX_EDITABLE_TEXT_BYTES`. Mixed line endings are returned unchanged. */
export async function readTextContent(
  config: Config,
  media: MediaRow,
): Promise<TextContent & TextConventions> {
  const { contentPath } = getMediaPaths(config, media.storageKey);
  const isTruncated = media.size > MAX_EDITABLE_TEXT_BYTES;
  const stream = createReadStream(contentPath, { end: MAX_EDITABLE_TEXT_BYTES - 1 });
  const storedText = decodeText(await readStream(stream), isTruncated);
  if (storedText === null) return { status: 'not_utf8', text: '', ...DEFAULT_CONVENTIONS };

  const hasByteOrderMark = storedText.startsWith(BYTE_ORDER_MARK);
  const text = hasByteOrderMark ? storedText.slice(1) : storedText;
  const usesCrlf = text.includes('\r\n') && !/(?<!\r)\n/.test(text);
  return {
    status: isTruncated ? 'too_large' : 'editable',
    text: usesCrlf ? text.replaceAll('\r\n', '\n') : text,
    hasByteOrderMark,
    usesCrlf,
  };
}

/** Throws a 409 error for content of which a client can have shown only a part, or nothing. */
export function requireEditableContent({ status }: TextContent): void {
  if (status !== 'editable') {
    throw new ConflictError(`text_${status}`, `Expected status "editable", found "${status}"`);
  }
}

export function encodeText(
  text: string,
  { hasByteOrderMark, usesCrlf }: TextConventions = DEFAULT_CONVENTIONS,
): Buffer {
  const prefix = hasByteOrderMark ? BYTE_ORDER_MARK : '';
  const bytes = Buffer.from(prefix + (usesCrlf ? text.replace(/\r?\n/g, '\r\n') : text));
  if (bytes.length > MAX_EDITABLE_TEXT_BYTES) {
    const detail = `text exceeds ${MAX_EDITABLE_TEXT_BYTES} bytes, received ${bytes.length}`;
    throw new HttpError({ status: 413, code: 'text_too_large', detail });
  }
  return bytes;
}
