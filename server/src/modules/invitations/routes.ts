import { defineRoute } from '../../http/route.js';
import {
  createPageSchema,
  orgParamsSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '../../http/schemas.js';
import { orgSchema } from '../orgs/schemas.js';
import { acceptInvitation, declineInvitation, listOwnInvitations } from './ownInvitations.js';
import {
  invitationPageSchema,
  invitationParamsSchema,
  ownInvitationParamsSchema,
  ownInvitationSchema,
} from './schemas.js';
import { listInvitations, withdrawInvitation } from './service.js';

export const invitationRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/invitations',
    operationId: 'listInvitations',
    access: 'admin',
    isHrFeature: true,
    tags: ['invitations', 'members'],
    params: orgParamsSchema,
    query: searchQuerySchema,
    response: { status: 200, schema: invitationPageSchema },
    handler: (context, { query }) => listInvitations(context, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/invitations/{invitationId}',
    operationId: 'withdrawInvitation',
    access: 'admin',
    isHrFeature: true,
    tags: ['invitations'],
    params: invitationParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => withdrawInvitation(context, params.invitationId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/invitations',
    operationId: 'listOwnInvitations',
    access: 'user',
    tags: ['own-invitations', 'orgs', 'me'],
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(ownInvitationSchema) },
    handler: (context, { query }) => listOwnInvitations(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/me/invitations/{invitationId}/acceptance',
    operationId: 'acceptInvitation',
    access: 'user',
    tags: ['own-invitations', 'orgs'],
    params: ownInvitationParamsSchema,
    response: { status: 200, schema: orgSchema },
    handler: (context, { params }) => acceptInvitation(context, params.invitationId),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/invitations/{invitationId}',
    operationId: 'declineInvitation',
    access: 'user',
    tags: ['own-invitations'],
    params: ownInvitationParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => declineInvitation(context, params.invitationId),
  }),
];
