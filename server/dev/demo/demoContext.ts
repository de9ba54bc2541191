import { randomUUID } from 'node:crypto';
import { v5 as createNameBasedUuid } from 'uuid';
import { MINUTE_MS } from '../../src/clock.js';
import type { MemberContext, ServerContext, UserContext } from '../../src/context.js';
import { requireMemberContext } from '../../src/http/authorization.js';
import type { DemoOrg, DemoPerson } from './people.js';

export const MINUTES_PER_DAY = 24 * 60;

/** Ids are stable, so avatar colours are the same in every screenshot. */
export function getDemoId(key: DemoPerson | DemoOrg): string {
  return createNameBasedUuid(`${key}.example.com`, createNameBasedUuid.DNS);
}

export function createDemoUserContext(
  context: ServerContext,
  person: DemoPerson,
  minutesAgo: number,
): UserContext {
  const time = new Date(context.clock.now().getTime() - minutesAgo * MINUTE_MS);
  return {
    ...context,
    clock: { now: () => time },
    userId: getDemoId(person),
    deviceId: randomUUID(),
  };
}

/** A context in which services act as `person` at a time `minutesAgo` before now. */
export function createDemoContext(
  context: ServerContext,
  org: DemoOrg,
  person: DemoPerson,
  minutesAgo = 0,
): Promise<MemberContext> {
  return requireMemberContext(createDemoUserContext(context, person, minutesAgo), getDemoId(org));
}
