import { parseServerAddress } from '../session/serverAddress';

const URL_SCHEME = 'teamhall://';

export interface InviteLink {
  type: 'invite';
  serverUrl: string;
  inviteCode: string;
}

export type AppLink = InviteLink | { type: 'record'; orgId: string; path: string };

export function buildInviteLink(serverUrl: string, inviteCode: string): string {
  return `${URL_SCHEME}join?${new URLSearchParams({ server: serverUrl, code: inviteCode })}`;
}

/** Accepts a `teamhall://` URL or a notification's link. Returns null for anything else. */
export function parseLink(link: string): AppLink | null {
  const path = link.replace(URL_SCHEME, '').replace(/^\//, '');

  const [, orgId, recordPath] = /^orgs\/([\w-]+)\/(.+)$/.exec(path) ?? [];
  if (orgId && recordPath) return { type: 'record', orgId, path: recordPath };

  const query = new URLSearchParams(/^join\/?\?(.*)$/.exec(path)?.[1]);
  const serverUrl = parseServerAddress(query.get('server') ?? '');
  const inviteCode = query.get('code');
  return serverUrl && inviteCode ? { type: 'invite', serverUrl, inviteCode } : null;
}
