import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { toApiError } from './apiError';

/** The shape that the generated endpoints produce. */
export interface HttpRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: object;
}

/** Resolves to the response body, or to null when `idempotencyKey` had already been applied. */
export async function sendHttpRequest(
  httpClient: AxiosInstance,
  { url, method, params, body }: HttpRequest,
  { idempotencyKey, ...config }: AxiosRequestConfig & { idempotencyKey?: string } = {},
): Promise<unknown> {
  try {
    const headers = { ...config.headers, 'Idempotency-Key': idempotencyKey };
    const response = await httpClient.request({
      ...config,
      url,
      method,
      params,
      data: body,
      headers,
    });
    return response.data ?? null;
  } catch (error) {
    const apiError = toApiError(error);
    if (apiError.code === 'already_applied') return null;
    throw apiError;
  }
}
