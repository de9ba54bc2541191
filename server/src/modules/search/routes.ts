import { defineRoute } from '../../http/route.js';
import { orgParamsSchema } from '../../http/schemas.js';
import {
  searchGroupsSchema,
  searchPageSchema,
  searchParamsSchema,
  searchTextSchema,
  typeSearchQuerySchema,
} from './schemas.js';
import { searchOrg, searchRecords } from './service.js';

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/search',
    operationId: 'searchOrg',
    access: 'member',
    tags: ['search'],
    params: orgParamsSchema,
    query: searchTextSchema,
    response: { status: 200, schema: searchGroupsSchema },
    handler: (context, { query }) => searchOrg(context, query.searchText),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/search/{type}',
    operationId: 'searchRecords',
    access: 'member',
    tags: ['search'],
    params: searchParamsSchema,
    query: typeSearchQuerySchema,
    response: { status: 200, schema: searchPageSchema },
    handler: (context, { params, query }) => searchRecords(context, params.type, query),
  }),
];
