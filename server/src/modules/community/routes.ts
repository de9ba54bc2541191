import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema, timestampSchema } from '../../http/schemas.js';
import { advanceReadMark, getBoardSummary } from './boardSummary.js';
import { getPost, listPosts } from './queries.js';
import {
  boardSummarySchema,
  communityPostSchema,
  postListQuerySchema,
  postParamsSchema,
} from './schemas.js';
import { deletePost, setPostHidden } from './service.js';

export const communityRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/community-board',
    operationId: 'getCommunityBoard',
    access: 'admin',
    tags: ['community-board', 'community-posts'],
    params: orgParamsSchema,
    response: { status: 200, schema: boardSummarySchema },
    handler: (context) => getBoardSummary(context),
  }),
  defineRoute({
    method: 'put',
    path: '/orgs/{orgId}/community-board/read-mark',
    operationId: 'markCommunityBoardRead',
    access: 'admin',
    tags: ['community-board'],
    params: orgParamsSchema,
    body: z.object({ lastReadAt: timestampSchema }),
    response: { status: 204 },
    handler: (context, { body }) => advanceReadMark(context, body.lastReadAt),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/community-posts',
    operationId: 'listCommunityPosts',
    access: 'admin',
    tags: ['community-posts'],
    params: orgParamsSchema,
    query: postListQuerySchema,
    response: { status: 200, schema: createPageSchema(communityPostSchema) },
    handler: (context, { query }) => listPosts(context, context.orgId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/community-posts/{communityPostId}',
    operationId: 'getCommunityPost',
    access: 'admin',
    tags: ['community-posts'],
    params: postParamsSchema,
    response: { status: 200, schema: communityPostSchema },
    handler: (context, { params }) => getPost(context, params.communityPostId),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/community-posts/{communityPostId}',
    operationId: 'updateCommunityPost',
    access: 'admin',
    tags: ['community-posts'],
    params: postParamsSchema,
    body: z.object({ hidden: z.boolean() }),
    response: { status: 200, schema: communityPostSchema },
    handler: (context, { params, body }) =>
      setPostHidden(context, params.communityPostId, body.hidden),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/community-posts/{communityPostId}',
    operationId: 'deleteCommunityPost',
    access: 'admin',
    tags: ['community-posts'],
    params: postParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => deletePost(context, params.communityPostId),
  }),
];
