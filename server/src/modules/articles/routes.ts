import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema } from '../../http/schemas.js';
import { getArticle, listArticles } from './queries.js';
import {
  articleChangesSchema,
  articleListQuerySchema,
  articleParamsSchema,
  articleSchema,
  articleSummarySchema,
  newArticleSchema,
} from './schemas.js';
import { createArticle, deleteArticle, updateArticle } from './service.js';

export const articleRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/articles',
    operationId: 'listArticles',
    access: 'member',
    tags: ['articles'],
    params: orgParamsSchema,
    query: articleListQuerySchema,
    response: { status: 200, schema: createPageSchema(articleSummarySchema) },
    handler: (context, { query }) => listArticles(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/articles',
    operationId: 'createArticle',
    access: 'editor',
    tags: ['articles'],
    params: orgParamsSchema,
    body: newArticleSchema,
    response: { status: 201, schema: articleSchema },
    handler: (context, { body }) => createArticle(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/articles/{articleId}',
    operationId: 'getArticle',
    access: 'member',
    tags: ['articles'],
    params: articleParamsSchema,
    response: { status: 200, schema: articleSchema },
    handler: (context, { params }) => getArticle(context, params.articleId),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/articles/{articleId}',
    operationId: 'updateArticle',
    access: 'editor',
    tags: ['articles'],
    params: articleParamsSchema,
    body: articleChangesSchema,
    response: { status: 200, schema: articleSchema },
    handler: (context, { params, body }) => updateArticle(context, params.articleId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/articles/{articleId}',
    operationId: 'deleteArticle',
    access: 'editor',
    tags: ['articles'],
    params: articleParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => deleteArticle(context, params.articleId),
  }),
];
