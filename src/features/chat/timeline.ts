import type { Message, MessagePage, Quote } from '@/src/services/api/generated';

/** A contiguous range of a conversation's messages, oldest first. */
export interface Timeline {
  messages: Message[];
  /** Every change up to this revision has been applied. Later ones may have been too. */
  revision: number;
  /** True when the range ends before the conversation's newest message. */
  hasNewer: boolean;
}

function compareBySequence(first: Message, second: Message): number {
  return first.sequenceNumber - second.sequenceNumber;
}

export function toQuote(message: Message): Quote {
  const { sequenceNumber, sender, kind, text, attachment, isRecalled } = message;
  return { sequenceNumber, sender, kind, text, attachment, isRecalled };
}

/** Adds and replaces messages by id. The higher revision wins. */
function mergeMessages(messages: Message[], incomingMessages: Message[]): Message[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  for (const message of incomingMessages) {
    const knownRevision = messagesById.get(message.id)?.revision ?? 0;
    if (message.revision > knownRevision) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort(compareBySequence);
}

/** An edit or recall does not change the revision of the messages that quote it. */
function refreshQuotes(messages: Message[], changedMessages: Message[]): Message[] {
  const originals = changedMessages.filter((message) => message.isRecalled || message.editedAt);
  if (originals.length === 0) return messages;

  return messages.map((message) => {
    const original = originals.find(({ id }) => id === message.quoteId);
    if (!original || !message.quote || message.quote.isRecalled) return message;
    return {
      ...message,
      quote: toQuote(messages.find(({ id }) => id === original.id) ?? original),
    };
  });
}

export function createTimeline(page: MessagePage, hasNewer: boolean): Timeline {
  return { messages: mergeMessages([], page.items), revision: page.revision, hasNewer };
}

/** Adds a page that adjoins the range. Any other page belongs to a range that was replaced. */
export function extendTimeline(timeline: Timeline, page: MessagePage): Timeline {
  const adjoinsRange = page.items.some(
    ({ sequenceNumber }) =>
      sequenceNumber + 1 === timeline.messages[0]?.sequenceNumber ||
      sequenceNumber - 1 === timeline.messages.at(-1)?.sequenceNumber,
  );
  if (!adjoinsRange) return timeline;

  const reachesEnd = page.items.some(
    ({ sequenceNumber }) => sequenceNumber >= page.lastSequenceNumber,
  );
  return {
    messages: mergeMessages(timeline.messages, page.items),
    // Changes that arrived while the page was loading fell outside the range, so they are refetched.
    revision: Math.min(timeline.revision, page.revision),
    hasNewer: timeline.hasNewer && !reachesEnd,
  };
}

/**
 * Applies acknowledged, broadcast or caught-up messages. `coveredRevisions` is the range that a
 * catch-up covered; without it the revision advances only while there is no gap.
 */
export function applyMessages(
  timeline: Timeline,
  messages: Message[],
  coveredRevisions?: { after: number; through: number },
): Timeline {
  const start = timeline.messages[0]?.sequenceNumber ?? 0;
  const end = timeline.hasNewer ? (timeline.messages.at(-1)?.sequenceNumber ?? 0) : Infinity;

  let { revision } = timeline;
  if (coveredRevisions && coveredRevisions.after <= revision) {
    revision = Math.max(revision, coveredRevisions.through);
  }
  for (const message of messages) if (message.revision === revision + 1) revision += 1;

  // In an empty range a message after a gap would become the start and shut out the missed ones.
  const maxRevision = timeline.messages.length === 0 ? revision : Infinity;
  const messagesInRange = messages.filter(
    (message) =>
      message.sequenceNumber >= start &&
      message.sequenceNumber <= end &&
      message.revision <= maxRevision,
  );
  const mergedMessages = mergeMessages(timeline.messages, messagesInRange);
  return { ...timeline, revision, messages: refreshQuotes(mergedMessages, messages) };
}
