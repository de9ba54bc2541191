import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import type { DB, MemberRole, OrgType } from './db/generated.js';
import type { Mailer, PushGateway, SmsGateway } from './gateways/types.js';
import type { RateLimiter } from './http/rateLimiter.js';
import type { ServerModule } from './modules/serverModule.js';
import type { Publisher } from './realtime/publisher.js';

/** What an entry point chooses: the real services in production, fakes in development and tests. */
export interface ServerDependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  smsGateway: SmsGateway | null;
  pushGateway: PushGateway | null;
  generateSignInCode: (identifier: string) => string;
}

export interface ServerContext extends ServerDependencies {
  /** The current transaction, or the pool outside of one. */
  db: Kysely<DB>;
  modules: ServerModule[];
  publisher: Publisher;
  rateLimiter: RateLimiter;
  /** Defers `callback` until the current transaction commits. Outside of one, calls it at once. */
  runAfterCommit: (callback: () => void) => void;
}

export interface UserContext extends ServerContext {
  userId: string;
  deviceId: string;
}

export interface MemberContext extends UserContext {
  orgId: string;
  role: MemberRole;
  org: {
    name: string;
    type: OrgType;
    ownerId: string;
    timeZone: string;
    currencyCode: string;
    regionCode: string;
  };
}
