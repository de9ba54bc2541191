import { v5 as createNameBasedUuid } from 'uuid';
import type { Conversation, Message } from '@/src/services/api/generated';
import type { Timeline } from './timeline';

export interface LocalConversation extends Conversation {
  /** The counts or details may be wrong, so the conversation is fetched again. */
  isStale?: boolean;
  /** `lastReadSequenceNumber` has not been acknowledged by the server. */
  hasUnsentReadMark?: boolean;
}

/** The server derives the same id, so a direct conversation can be started offline. */
export function deriveDirectConversationId(orgId: string, userIds: [string, string]): string {
  return createNameBasedUuid([...userIds].sort().join(':'), orgId);
}

export function getConversationTitle({ title, peers }: Conversation): string {
  return title ?? peers.map((peer) => peer.displayName).join(', ');
}

/** What the conversation adds to a badge: mentions get through a mute. */
export function getBadgeCount(conversation: Conversation): number {
  return conversation.isMuted ? conversation.unreadMentionCount : conversation.unreadCount;
}

export function compareConversations(first: Conversation, second: Conversation): number {
  return (
    Number(second.isPinned) - Number(first.isPinned) ||
    Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt)
  );
}

function countsAsUnread(message: Message, userId: string): boolean {
  return message.senderId !== userId && message.kind !== 'notice' && !message.isRecalled;
}

function countUnread(
  messages: Message[],
  userId: string,
): Pick<Conversation, 'unreadCount' | 'unreadMentionCount'> {
  const unreadMessages = messages.filter((message) => countsAsUnread(message, userId));
  const mentions = unreadMessages.filter((message) =>
    message.mentions.some(({ id }) => id === userId),
  );
  return { unreadCount: unreadMessages.length, unreadMentionCount: mentions.length };
}

export function applyMessageToSummary(
  conversation: LocalConversation,
  message: Message,
  userId: string,
): LocalConversation {
  if (message.revision <= conversation.revision) return conversation;

  const { sequenceNumber, revision } = message;
  const isUnread = sequenceNumber > conversation.lastReadSequenceNumber;
  const isNew = sequenceNumber > conversation.lastSequenceNumber;
  const addedCounts = countUnread(isNew && isUnread ? [message] : [], userId);
  return {
    ...conversation,
    ...(sequenceNumber >= conversation.lastSequenceNumber && {
      lastSequenceNumber: sequenceNumber,
      lastMessage: message,
      lastMessageAt: message.sentAt,
      lastText: message.text,
    }),
    revision,
    unreadCount: conversation.unreadCount + addedCounts.unreadCount,
    unreadMentionCount: conversation.unreadMentionCount + addedCounts.unreadMentionCount,
    isStale:
      conversation.isStale ||
      revision > conversation.revision + 1 ||
      (isUnread && message.isRecalled),
  };
}

export function applyReadMark(
  conversation: LocalConversation,
  timeline: Timeline | undefined,
  { sequenceNumber, userId }: { sequenceNumber: number; userId: string },
): LocalConversation {
  if (sequenceNumber <= conversation.lastReadSequenceNumber) return conversation;

  const laterMessages =
    timeline?.messages.filter((message) => message.sequenceNumber > sequenceNumber) ?? [];
  const hasAllLaterMessages =
    sequenceNumber + laterMessages.length >= conversation.lastSequenceNumber;
  return {
    ...conversation,
    lastReadSequenceNumber: sequenceNumber,
    ...(hasAllLaterMessages ? countUnread(laterMessages, userId) : { isStale: true }),
  };
}

/** A response can be older than the events and the reading that happened while it was on its way. */
export function mergeFetchedConversation(
  local: LocalConversation | undefined,
  fetched: Conversation,
): LocalConversation {
  if (!local) return fetched;

  const hasUnsentReadMark = local.lastReadSequenceNumber > fetched.lastReadSequenceNumber;
  if (local.revision <= fetched.revision && !hasUnsentReadMark) return fetched;

  const newer = local.revision > fetched.revision ? local : fetched;
  return {
    ...fetched,
    revision: newer.revision,
    lastSequenceNumber: newer.lastSequenceNumber,
    lastMessage: newer.lastMessage,
    lastMessageAt: newer.lastMessageAt,
    lastText: newer.lastText,
    lastReadSequenceNumber: Math.max(local.lastReadSequenceNumber, fetched.lastReadSequenceNumber),
    unreadCount: local.unreadCount,
    unreadMentionCount: local.unreadMentionCount,
    hasUnsentReadMark,
    isStale: true,
  };
}
