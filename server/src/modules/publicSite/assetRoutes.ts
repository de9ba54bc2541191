import path from 'node:path';
import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { sendMedia, sendThumbnail } from '../media/downloads.js';
import { findViewableWebsite } from '../website/publicAccess.js';
import { sendUnavailablePage } from './pages.js';
import { siteParamsSchema, siteQuerySchema } from './schemas.js';
import { SITE_ASSET_DIRECTORY } from './templates.js';

const STATIC_FILE_NAMES = [
  'layout.css',
  'sections.css',
  'board.css',
  'inter-latin.woff2',
  'inter-latin-ext.woff2',
] as const;

export const assetRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites/{slug}/images/{mediaId}',
    operationId: 'getSiteImage',
    access: 'public',
    tags: [],
    params: siteParamsSchema.extend({ mediaId: z.string() }),
    query: siteQuerySchema.extend({ size: z.enum(['full', 'thumbnail']).default('full') }),
    response: { status: 200, contentType: 'image/*' },
    async handler(context, { params, query, response }) {
      const website = await findViewableWebsite(context, params.slug, query.previewToken);
      const image = website?.images.find(({ id }) => id === params.mediaId);
      if (!image) return sendUnavailablePage(response);

      // Link previews embed the image in pages of other origins.
      response.set('Cross-Origin-Resource-Policy', 'cross-origin');
      if (query.size === 'thumbnail') return sendThumbnail(context, image, response);
      // The name of the uploaded file is not part of the site, so it is not disclosed.
      sendMedia(context, { ...image, name: image.mime.replace('/', '.') }, response);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/site-assets/{fileName}',
    operationId: 'getSiteAsset',
    access: 'public',
    tags: [],
    params: z.object({ fileName: z.enum(STATIC_FILE_NAMES) }),
    response: { status: 200, contentType: '*/*' },
    handler: (_context, { params, response }) =>
      response.sendFile(params.fileName, {
        root: path.join(SITE_ASSET_DIRECTORY, 'static'),
        headers: { 'Cache-Control': 'public, no-cache' },
      }),
  }),
];
