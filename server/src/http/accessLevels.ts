import type { MemberContext } from '../context.js';
import { ForbiddenError } from './errors.js';
import type { AccessLevel } from './route.js';

function hasAccessLevel({ role, userId, org }: MemberContext, access: AccessLevel): boolean {
  if (access === 'owner') return userId === org.ownerId;
  if (access === 'admin') return role === 'admin';
  if (access === 'editor') return role !== 'member';
  return true;
}

export function requireAccessLevel(context: MemberContext, access: AccessLevel): void {
  if (!hasAccessLevel(context, access)) {
    const detail = `Expected access level "${access}", found role "${context.role}"`;
    throw new ForbiddenError('role_required', detail);
  }
}

export function requireHrFeatures({ org }: MemberContext): void {
  if (org.type === 'family') {
    throw new ForbiddenError('feature_unavailable', 'An org of type "family" has no HR features');
  }
}
