import type { TranslationKey } from '@/src/i18n';
import type { ApiError } from '@/src/services/api/apiError';
import type { ApiTag } from '@/src/services/api/endpoints';
import type { Attachment } from '@/src/services/api/generated';
import type { HttpRequest } from '@/src/services/api/httpRequest';
import type { SendMessageRequest } from '@/src/services/realtime/realtimeClient';

export type OutboxOperation =
  | { type: 'http'; endpointName: string; request: HttpRequest; tags: ApiTag[] }
  | { type: 'message'; request: SendMessageRequest };

/** How a write looks on screen until the server has it. A create carries the whole record. */
export interface PendingChange {
  resource: string;
  recordId: string;
  type: 'create' | 'update' | 'delete';
  fields?: object;
}

export interface NewOutboxEntry {
  orgId: string | null;
  /** Entries with one key are sent one at a time, in order. */
  orderingKey: string;
  /** Earlier entries, of any ordering key, that must have been sent or have failed first. */
  prerequisiteIds?: string[];
  /**
   * Shown in the list of unsent changes. `text` is what the user wrote. With `hasBodyText` it
   * continues in the request body's `text`, which is too large to be stored twice in one row.
   */
  summary: { titleKey: TranslationKey; text: string; hasBodyText?: boolean };
  operation: OutboxOperation;
  change: PendingChange;
}

/** Stored on the phone. A change to this shape needs a new `formatVersion` and a migration. */
export interface OutboxEntry extends NewOutboxEntry {
  formatVersion: 1;
  /** Also the idempotency key. */
  id: string;
  position: number;
  uploads: Attachment[];
  /** A `sent` entry stays in memory until the affected lists have been fetched again. */
  status: 'pending' | 'failed' | 'sent';
  attemptCount: number;
  /** True while the server may have applied the request, which forbids merging into it. */
  mayBeApplied: boolean;
  error: ApiError | null;
}
