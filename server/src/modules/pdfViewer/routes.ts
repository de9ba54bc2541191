import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { z } from 'zod';
import { NotFoundError } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';

const PDFJS_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** The legacy build also runs in the web views of older phones. */
const ASSET_DIRECTORIES = new Map([
  ['page', path.join(import.meta.dirname, '../../../assets/pdfViewer')],
  ['build', path.join(PDFJS_DIRECTORY, 'legacy/build')],
  ['web', path.join(PDFJS_DIRECTORY, 'legacy/web')],
  ['cmaps', path.join(PDFJS_DIRECTORY, 'cmaps')],
  ['standard_fonts', path.join(PDFJS_DIRECTORY, 'standard_fonts')],
  ['iccs', path.join(PDFJS_DIRECTORY, 'iccs')],
  ['wasm', path.join(PDFJS_DIRECTORY, 'wasm')],
]);

// The page holds the bearer token while it parses a user's file, so it may reach only this server.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

export const pdfViewerRoutes = [
  defineRoute({
    method: 'get',
    path: '/pdf-viewer/{directory}/{fileName}',
    operationId: 'getPdfViewerAsset',
    access: 'public',
    tags: [],
    params: z.object({ directory: z.string(), fileName: z.string() }),
    response: { status: 200, contentType: '*/*' },
    async handler(_context, { params: { directory, fileName }, response }) {
      const root = ASSET_DIRECTORIES.get(directory);
      if (!root || !path.extname(fileName) || !(await readdir(root)).includes(fileName)) {
        throw new NotFoundError('Asset', `${directory}/${fileName}`);
      }
      response.sendFile(fileName, {
        root,
        headers: {
          'Cache-Control': 'public, no-cache',
          'Content-Security-Policy': CONTENT_SECURITY_POLICY,
        },
      });
    },
  }),
];
