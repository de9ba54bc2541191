import { defineRoute } from '../../http/route.js';
import { parseIdentifier } from './identifiers.js';
import {
  codeRequestSchema,
  sessionSchema,
  signInMethodsSchema,
  signInRequestSchema,
} from './schemas.js';
import { signIn } from './service.js';
import { sendSignInCode } from './signInCodes.js';

export const authRoutes = [
  defineRoute({
    method: 'get',
    path: '/auth/methods',
    operationId: 'getSignInMethods',
    access: 'public',
    tags: [],
    response: { status: 200, schema: signInMethodsSchema },
    handler: (context) => ({ email: true, phone: context.smsGateway !== null }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'sendSignInCode',
    access: 'public',
    tags: [],
    body: codeRequestSchema,
    response: { status: 204 },
    handler: (context, { body, request }) =>
      sendSignInCode(context, parseIdentifier(body.identifier), {
        language: body.language,
        clientAddress: request.ip ?? '',
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    access: 'public',
    tags: [],
    body: signInRequestSchema,
    response: { status: 200, schema: sessionSchema },
    handler: (context, { body }) => signIn(context, body),
  }),
];
