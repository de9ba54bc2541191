import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';
import type { ServerModule } from '../modules/serverModule.js';
import { clientPayloadSchemas, serverPayloadSchemas } from '../realtime/events.js';
import { problemSchema } from './errors.js';
import { IDEMPOTENCY_HEADER } from './idempotency.js';
import type { Route } from './route.js';

function describeRequestBody({ body, rawBody }: Route): ZodOpenApiRequestBodyObject | undefined {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (!rawBody) return undefined;
  return { required: true, content: { [rawBody.contentType]: { schema: rawBody.schema } } };
}

function describeResponse({ response }: Route): ZodOpenApiResponseObject {
  const description = 'Success';
  if ('schema' in response) {
    return { description, content: { 'application/json': { schema: response.schema } } };
  }
  if ('contentType' in response) return { description, content: { [response.contentType]: {} } };
  return { description };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    tags: route.tags,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      [route.response.status]: describeResponse(route),
      default: { $ref: '#/components/responses/ProblemResponse' },
    },
  };
}

function describeServerPayloads(
  schemas: Record<string, z.ZodType>,
): Record<string, { description: string; content: ZodOpenApiContentObject }> {
  return Object.fromEntries(
    Object.entries(schemas).map(([id, schema]) => [
      `${id}Payload`,
      {
        description: 'A Socket.IO payload',
        content: { 'application/json': { schema: schema.meta({ id }) } },
      },
    ]),
  );
}

export function createOpenApiDocument(modules: ServerModule[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of modules.flatMap((module) => module.routes)) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }

  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Teamhall API',
      version: '1',
      description: `A signed-in write accepts an optional ${IDEMPOTENCY_HEADER} header.`,
    },
    paths,
    components: {
      schemas: clientPayloadSchemas,
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        ...describeServerPayloads(serverPayloadSchemas),
        ProblemResponse: {
          description: 'Failure',
          content: { 'application/problem+json': { schema: problemSchema } },
        },
      },
    },
  });
}
