import type { ServerContext } from '../../context.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import { findOrCreateUser } from '../users/service.js';
import { parseIdentifier } from './identifiers.js';
import type { Session, SignInRequest } from './schemas.js';
import { createSessionToken } from './sessions.js';
import { consumeSignInCode } from './signInCodes.js';

export async function signIn(context: ServerContext, request: SignInRequest): Promise<Session> {
  const identifier = parseIdentifier(request.identifier);
  await consumeSignInCode(context, identifier, request.code);

  const user = await findOrCreateUser(context, identifier, request.language);
  const token = await createSessionToken(context, {
    userId: user.id,
    name: request.deviceName,
    platform: request.platform,
  });
  publishResourceChange(context, [user.id], { orgId: null, resource: 'devices', id: user.id });
  return { token, user };
}
