import dayjs from 'dayjs';
import type { Message } from '@/src/services/api/generated';
import { applyPendingChanges, type PendingRecord } from '../outbox/pendingChanges';
import type { OutboxEntry } from '../outbox/types';

const GROUP_INTERVAL_MINUTES = 5;
const SEPARATOR_INTERVAL_MINUTES = 60;

export interface MessageRowData {
  message: PendingRecord<Message>;
  /** The first message of a day, or the first after a long pause. */
  hasTimeSeparator: boolean;
  /** The first of consecutive bubbles from one sender, which carries the name and avatar. */
  isGroupStart: boolean;
}

/** Stored messages with their unsent edits, followed by the conversation's unsent messages. */
export function listVisibleMessages(
  conversationId: string,
  storedMessages: Message[],
  entries: OutboxEntry[],
): PendingRecord<Message>[] {
  // After a lost acknowledgement a message is both stored and still in the outbox.
  const unstoredEntries = entries.filter(
    ({ change }) =>
      change.type !== 'create' ||
      !storedMessages.some(({ clientId }) => clientId === change.recordId),
  );
  return applyPendingChanges(storedMessages, unstoredEntries, 'messages').filter(
    (message) => message.conversationId === conversationId,
  );
}

export function isBubble(message: Message): boolean {
  return message.kind !== 'notice' && !message.isRecalled;
}

export function describeMessageRow(
  message: PendingRecord<Message>,
  previous: Message | undefined,
): MessageRowData {
  if (!previous) return { message, hasTimeSeparator: true, isGroupStart: true };

  const sentAt = dayjs(message.sentAt);
  const pauseMinutes = sentAt.diff(previous.sentAt, 'minute');
  const hasTimeSeparator =
    pauseMinutes >= SEPARATOR_INTERVAL_MINUTES || !sentAt.isSame(previous.sentAt, 'day');
  const continuesGroup =
    isBubble(previous) &&
    previous.senderId === message.senderId &&
    pauseMinutes < GROUP_INTERVAL_MINUTES;
  return { message, hasTimeSeparator, isGroupStart: hasTimeSeparator || !continuesGroup };
}
