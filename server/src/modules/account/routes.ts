import { runIdempotentWrite } from '../../http/idempotency.js';
import { defineRoute } from '../../http/route.js';
import { parseIdentifier } from '../auth/identifiers.js';
import { consumeSignInCode } from '../auth/signInCodes.js';
import { userSchema } from '../users/schemas.js';
import { setIdentifier } from './identifiers.js';
import { codeProofSchema } from './schemas.js';

export const accountRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/identifier',
    operationId: 'setIdentifier',
    access: 'user',
    tags: ['me'],
    body: codeProofSchema,
    response: { status: 200, schema: userSchema },
    managesTransaction: true,
    async handler(context, { body, request }) {
      const identifier = parseIdentifier(body.identifier);
      await consumeSignInCode(context, identifier, body.code);
      return runIdempotentWrite(context, request, (transactionContext) =>
        setIdentifier(transactionContext, identifier),
      );
    },
  }),
];
