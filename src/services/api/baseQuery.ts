import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import { generateId } from '@/src/utils/ids';
import type { SessionServices } from '../sessionServices';
import { isRefusal, toApiError, type ApiError } from './apiError';
import { sendHttpRequest, type HttpRequest } from './httpRequest';

export interface ExtraOptions {
  /** Keeps the endpoint's responses off the phone's storage. Set it with `enhanceEndpoints`. */
  isCacheDisabled?: boolean;
}

export interface ResponseMeta {
  /** The data came from the response cache and no request has been made yet. */
  needsRevalidation?: boolean;
}

function hasDataInMemory({ getState, queryCacheKey = '' }: BaseQueryApi): boolean {
  const state = getState() as { api: { queries: Record<string, { data?: unknown } | undefined> } };
  return state.api.queries[queryCacheKey]?.data !== undefined;
}

async function readThroughCache(
  { httpClient, responseCache }: SessionServices,
  request: HttpRequest,
  isFirstRead: boolean,
): Promise<{ data: unknown; meta?: ResponseMeta }> {
  const url = httpClient.getUri({ url: request.url, params: request.params });
  const cachedBody = isFirstRead ? await responseCache.read(url) : undefined;
  if (cachedBody !== undefined) return { data: cachedBody, meta: { needsRevalidation: true } };

  try {
    const data = await sendHttpRequest(httpClient, request);
    responseCache.write(url, data);
    return { data };
  } catch (error) {
    if (isRefusal(toApiError(error))) await responseCache.remove((cachedUrl) => cachedUrl === url);
    // A later page of a list is never a first read, so this is how it opens offline.
    const cachedPage = request.params?.cursor ? await responseCache.read(url) : undefined;
    if (cachedPage === undefined) throw error;
    return { data: cachedPage };
  }
}

/** A request may carry `ExtraOptions` itself, as `listPages` does for the endpoint that it wraps. */
export const executeBaseQuery: BaseQueryFn<
  HttpRequest & ExtraOptions,
  unknown,
  ApiError,
  ExtraOptions,
  ResponseMeta
> = async (request, queryApi, { isCacheDisabled = request.isCacheDisabled } = {}) => {
  const services = queryApi.extra as SessionServices;
  const isRead = queryApi.type === 'query';
  try {
    if (isRead && !isCacheDisabled && !request.params?.searchText) {
      return await readThroughCache(services, request, !hasDataInMemory(queryApi));
    }
    const idempotencyKey = isRead ? undefined : generateId();
    return { data: await sendHttpRequest(services.httpClient, request, { idempotencyKey }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};
