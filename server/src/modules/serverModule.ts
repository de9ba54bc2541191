import type { MemberContext, ServerContext, UserContext } from '../context.js';
import type { Route } from '../http/route.js';
import type { QueuedJob, ScheduledJob } from '../jobs/job.js';
import type { SocketEvent } from '../realtime/socketEvent.js';
import type { BuiltInTemplate } from './approvals/builtInTemplates.js';
import type { Departure, Holding } from './members/holdings.js';

/** Decides whether the caller can read at least one of the records that reference an upload. */
export type MediaAccessRule = { resource: string } & (
  | { scope: 'org'; canReadAny(context: MemberContext, recordIds: string[]): Promise<boolean> }
  | { scope: 'user'; canReadAny(context: UserContext, recordIds: string[]): Promise<boolean> }
);

/** An event that another server process sent with `Publisher.emitToOtherProcesses`. */
export interface ProcessEvent {
  name: string;
  handler(context: ServerContext, ids: string[]): Promise<void>;
}

/** Everything that a module adds to the server. */
export interface ServerModule {
  routes: Route[];
  queuedJobs?: QueuedJob[];
  scheduledJobs?: ScheduledJob[];
  mediaAccessRules?: MediaAccessRule[];
  processEvents?: ProcessEvent[];
  approvalTemplates?: BuiltInTemplate[];
  createSocketEvents?: (context: ServerContext) => SocketEvent[];
  /** Runs in the transaction that creates an org, as its creator. */
  onOrgCreated?: (context: MemberContext) => Promise<void>;
  /** Runs under the org lock, before a change to the org's settings, memberships or departments. */
  beforeOrgChange?: (context: MemberContext) => Promise<void>;
  /** What `onMembershipEnded` would transfer to a successor. */
  listHoldings?: (context: MemberContext, userId: string) => Promise<Holding[]>;
  /**
   * Runs in the transaction that ends a membership, just before its status changes. The caller is
   * that member when they leave, and an admin when they are removed.
   */
  onMembershipEnded?: (context: MemberContext, departure: Departure) => Promise<void>;
  /** Whether the module holds an amount in the org's currency, which then cannot change. */
  hasRecordedAmounts?: (context: MemberContext) => Promise<boolean>;
}
