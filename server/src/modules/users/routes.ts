import { defineRoute } from '../../http/route.js';
import { profileChangesSchema, userSchema } from './schemas.js';
import { getUser, updateProfile } from './service.js';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getProfile',
    access: 'user',
    tags: ['me'],
    response: { status: 200, schema: userSchema },
    handler: (context) => getUser(context, context.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    access: 'user',
    tags: ['me'],
    body: profileChangesSchema,
    response: { status: 200, schema: userSchema },
    handler: (context, { body }) => updateProfile(context, body),
  }),
];
