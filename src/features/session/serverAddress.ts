import { toApiError } from '@/src/services/api/apiError';
import { callEndpoint } from '@/src/services/api/endpoints';
import { api } from '@/src/services/api/generated';
import type { DeviceServices } from '@/src/services/device/types';

const PROBE_TIMEOUT_MS = 10_000;

/** Returns the origin of a typed address, with https unless it names http, or null when invalid. */
export function parseServerAddress(address: string): string | null {
  const text = address.trim();
  const urlText = text.includes('://') ? text : `https://${text}`;
  if (/\s/.test(urlText) || !URL.canParse(urlText)) return null;

  const url = new URL(urlText);
  return ['http:', 'https:'].includes(url.protocol) && !url.username ? url.origin : null;
}

export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

/** Rejects with the code `server_not_found` unless a Teamhall server answers at `serverUrl`. */
export async function requireTeamhallServer(
  device: DeviceServices,
  serverUrl: string,
): Promise<void> {
  const httpClient = device.createHttpClient({ baseURL: serverUrl, timeout: PROBE_TIMEOUT_MS });
  try {
    const methods = await callEndpoint(httpClient, api.endpoints.getSignInMethods, undefined);
    if (methods.email !== true) throw new Error(`${serverUrl} returned no sign-in methods`);
  } catch (error) {
    throw { ...toApiError(error), code: 'server_not_found' };
  }
}
