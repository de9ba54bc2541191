import { isAxiosError } from 'axios';
import type { components } from '../realtime/generated';

/** The server's problem response. `status` is 0 when no response arrived. */
export type ApiError = components['schemas']['Problem'];

export const NETWORK_ERROR: ApiError = {
  status: 0,
  code: 'network',
  detail: 'No connection to the server',
};
export const TIMEOUT_ERROR: ApiError = {
  status: 0,
  code: 'timeout',
  detail: 'The request timed out',
};

export function isApiError(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'code' in value && 'detail' in value;
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error;
  if (!isAxiosError<unknown>(error)) return { status: 0, code: 'unknown', detail: String(error) };

  const { response, code, message } = error;
  if (!response) {
    return code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? TIMEOUT_ERROR : NETWORK_ERROR;
  }
  // A proxy in front of the server answers without a problem body.
  return isApiError(response.data)
    ? response.data
    : { status: response.status, code: 'http_error', detail: message };
}

/** True when the server has rejected the request for good, so that it had no effect. */
export function isRefusal({ status }: ApiError): boolean {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
