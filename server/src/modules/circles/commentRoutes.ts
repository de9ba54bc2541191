import { defineRoute } from '../../http/route.js';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.js';
import { createComment, deleteComment, listComments, updateComment } from './comments.js';
import {
  commentChangesSchema,
  commentParamsSchema,
  commentSchema,
  newCommentSchema,
  postParamsSchema,
} from './schemas.js';

export const commentRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/circle-posts/{postId}/comments',
    operationId: 'listCircleComments',
    access: 'member',
    tags: ['circle-posts'],
    params: postParamsSchema,
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(commentSchema) },
    handler: (context, { params, query }) => listComments(context, params.postId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/circle-posts/{postId}/comments',
    operationId: 'createCircleComment',
    access: 'member',
    tags: ['circle-posts'],
    params: postParamsSchema,
    body: newCommentSchema,
    response: { status: 201, schema: commentSchema },
    handler: (context, { params, body }) => createComment(context, params.postId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/circle-posts/{postId}/comments/{commentId}',
    operationId: 'updateCircleComment',
    access: 'member',
    tags: ['circle-posts'],
    params: commentParamsSchema,
    body: commentChangesSchema,
    response: { status: 200, schema: commentSchema },
    handler: (context, { params, body }) => updateComment(context, params, body.text),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/circle-posts/{postId}/comments/{commentId}',
    operationId: 'deleteCircleComment',
    access: 'member',
    tags: ['circle-posts'],
    params: commentParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => deleteComment(context, params),
  }),
];
