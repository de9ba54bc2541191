import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { orgParamsSchema } from '../../http/schemas.js';
import { createWebsitePreview } from './previewTokens.js';
import { getWebsite, isSlugAvailable } from './queries.js';
import {
  slugSchema,
  websiteChangesSchema,
  websitePreviewSchema,
  websiteSchema,
} from './schemas.js';
import { updateWebsite } from './service.js';

export const websiteRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/website',
    operationId: 'getWebsite',
    access: 'admin',
    tags: ['website'],
    params: orgParamsSchema,
    response: { status: 200, schema: websiteSchema },
    handler: (context) => getWebsite(context),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/website',
    operationId: 'updateWebsite',
    access: 'admin',
    tags: ['website'],
    params: orgParamsSchema,
    body: websiteChangesSchema,
    response: { status: 200, schema: websiteSchema },
    handler: (context, { body }) => updateWebsite(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/website/slug-availability',
    operationId: 'getSlugAvailability',
    access: 'admin',
    tags: ['website'],
    params: orgParamsSchema,
    query: z.object({ slug: slugSchema }),
    response: { status: 200, schema: z.object({ isAvailable: z.boolean() }) },
    handler: async (context, { query }) => ({
      isAvailable: await isSlugAvailable(context, query.slug),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/website/previews',
    operationId: 'createWebsitePreview',
    access: 'admin',
    tags: [],
    params: orgParamsSchema,
    response: { status: 201, schema: websitePreviewSchema },
    handler: (context) => createWebsitePreview(context),
  }),
];
