import { pipeline } from 'node:stream/promises';
import { runIdempotentWrite } from '../../http/idempotency.js';
import { defineRoute } from '../../http/route.js';
import { parseIdentifier } from '../auth/identifiers.js';
import { consumeSignInCode } from '../auth/signInCodes.js';
import { userSchema } from '../users/schemas.js';
import { consumeDeletionCode, deleteAccount, getDeletionPlan } from './deletion.js';
import { setIdentifier } from './identifiers.js';
import { createPersonalDataStream } from './personalDataExport.js';
import { accountDeletionPlanSchema, codeProofSchema } from './schemas.js';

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
  defineRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'exportPersonalData',
    access: 'user',
    tags: [],
    response: { status: 200, contentType: 'application/json' },
    async handler(context, { response }) {
      const stream = await createPersonalDataStream(context);
      await pipeline(stream, response.attachment('teamhall-data.json'));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/deletion-plan',
    operationId: 'getAccountDeletionPlan',
    access: 'user',
    tags: ['orgs', 'members'],
    response: { status: 200, schema: accountDeletionPlanSchema },
    handler: getDeletionPlan,
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    access: 'user',
    tags: [],
    body: codeProofSchema.pick({ code: true }),
    response: { status: 204 },
    managesTransaction: true,
    async handler(context, { body, request }) {
      await consumeDeletionCode(context, body.code);
      await runIdempotentWrite(context, request, deleteAccount);
    },
  }),
];
