import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema } from '../../http/schemas.js';
import {
  approvalTemplateSchema,
  newTemplateSchema,
  templateChangesSchema,
  templateDetailSchema,
  templateListQuerySchema,
  templateParamsSchema,
} from './templateSchemas.js';
import {
  createTemplate,
  deleteTemplate,
  getTemplateDetail,
  listTemplates,
  updateTemplate,
} from './templates.js';

export const templateRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/approval-templates',
    operationId: 'listApprovalTemplates',
    access: 'member',
    tags: ['approval-templates'],
    params: orgParamsSchema,
    query: templateListQuerySchema,
    response: { status: 200, schema: createPageSchema(approvalTemplateSchema) },
    handler: (context, { query }) => listTemplates(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/approval-templates',
    operationId: 'createApprovalTemplate',
    access: 'admin',
    tags: ['approval-templates'],
    params: orgParamsSchema,
    body: newTemplateSchema,
    response: { status: 201, schema: approvalTemplateSchema },
    handler: (context, { body }) => createTemplate(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/approval-templates/{templateId}',
    operationId: 'getApprovalTemplate',
    access: 'member',
    tags: ['approval-templates', 'members'],
    params: templateParamsSchema,
    response: { status: 200, schema: templateDetailSchema },
    handler: (context, { params }) => getTemplateDetail(context, params.templateId),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/approval-templates/{templateId}',
    operationId: 'updateApprovalTemplate',
    access: 'admin',
    tags: ['approval-templates'],
    params: templateParamsSchema,
    body: templateChangesSchema,
    response: { status: 200, schema: approvalTemplateSchema },
    handler: (context, { params, body }) => updateTemplate(context, params.templateId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/approval-templates/{templateId}',
    operationId: 'deleteApprovalTemplate',
    access: 'admin',
    tags: ['approval-templates'],
    params: templateParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => deleteTemplate(context, params.templateId),
  }),
];
