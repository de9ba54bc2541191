import { open, type FileHandle } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { Config } from '../../config.js';
import { BadRequestError, HttpError, InvalidFieldError } from '../../http/errors.js';
import { createFileWriter } from './fileWriter.js';
import { MAX_UPLOAD_BYTES } from './schemas.js';
import { getMediaPaths } from './storage.js';

function convertMultipartError(error: NodeJS.ErrnoException): Error {
  if (error.code === 'LIMIT_FILE_SIZE') {
    const detail = `file exceeds ${MAX_UPLOAD_BYTES} bytes`;
    return new HttpError({ status: 413, code: 'file_too_large', detail });
  }
  return error.syscall ? error : new BadRequestError('invalid_request', error.message);
}

function createStorageEngine(file: FileHandle): multer.StorageEngine {
  return {
    _handleFile: (_request, { stream }, callback) =>
      pipeline(stream, createFileWriter(file), (error) => callback(error)),
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

/**
 * Streams the request's `file` part to the media directory and fills `request.body`. After a
 * failure the caller must delete the file.
 */
export async function receiveFile(
  config: Config,
  storageKey: string,
  request: Request,
  response: Response,
): Promise<Express.Multer.File> {
  const file = await open(getMediaPaths(config, storageKey).contentPath, 'wx');
  const middleware = multer({
    storage: createStorageEngine(file),
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 4096 },
  }).single('file');

  await promisify(middleware)(request, response)
    .catch((error: NodeJS.ErrnoException) => {
      throw convertMultipartError(error);
    })
    .finally(() => file.close());
  if (!request.file) {
    throw new InvalidFieldError('file', 'validation_failed', 'Expected a file part');
  }
  return request.file;
}
