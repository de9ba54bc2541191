import type { AxiosInstance } from 'axios';
import type { ExtraOptions } from './baseQuery';
import { addTagTypes, api } from './generated';
import { sendHttpRequest, type HttpRequest } from './httpRequest';

export type ApiTag = (typeof addTagTypes)[number];

/** A member of `api.endpoints`. `Types` exists at compile time only. */
export interface Endpoint<Args, Result> {
  name: string;
  Types: { ResultType: Result; QueryArg: Args };
}

interface EndpointDefinition {
  query: (args: unknown) => HttpRequest;
  providesTags?: ApiTag[];
  invalidatesTags?: ApiTag[];
  extraOptions?: ExtraOptions;
}

const definitions = new Map<string, EndpointDefinition>();

// `enhanceEndpoints` is RTK Query's public way to reach the definitions of generated endpoints.
api.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(api.endpoints).map((name) => [
      name,
      (definition: EndpointDefinition) => void definitions.set(name, definition),
    ]),
  ),
});

function getDefinition(endpointName: string): EndpointDefinition {
  const definition = definitions.get(endpointName);
  if (!definition) throw new Error(`endpointName "${endpointName}" is not a generated endpoint`);
  return definition;
}

export function buildRequest(endpointName: string, args: unknown): HttpRequest {
  return getDefinition(endpointName).query(args);
}

export function getEndpointTags(endpointName: string): ApiTag[] {
  const { providesTags, invalidatesTags } = getDefinition(endpointName);
  return providesTags ?? invalidatesTags ?? [];
}

export function getEndpointOptions(endpointName: string): ExtraOptions | undefined {
  return getDefinition(endpointName).extraOptions;
}

export function isApiTag(name: string): name is ApiTag {
  return addTagTypes.some((tag) => tag === name);
}

/** Calls an endpoint without RTK Query or the response cache. Rejects with an `ApiError`. */
export async function callEndpoint<Args, Result>(
  httpClient: AxiosInstance,
  endpoint: Endpoint<Args, Result>,
  args: NoInfer<Args>,
): Promise<Result> {
  return (await sendHttpRequest(httpClient, buildRequest(endpoint.name, args))) as Result;
}
