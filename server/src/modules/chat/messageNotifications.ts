import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { matchesAnyId } from '../../db/expressions.js';
import { idSchema } from '../../http/schemas.js';
import { defineQueuedJob, enqueueJobs } from '../../jobs/job.js';
import { toLocalizedText, type LocalizedText } from '../../language.js';
import { enqueuePushes, type Push } from '../notifications/push.js';
import { addInboxEntries, buildLink } from '../notifications/service.js';
import { loadMessages } from './messageQueries.js';
import type { Message } from './messageSchemas.js';
import {
  selectActiveParticipants,
  type ConversationRow,
  type ParticipantsByConversation,
} from './participants.js';

const PUSH_TEXT_LENGTH = 200;

const KIND_PREFIXES: Partial<Record<Message['kind'], LocalizedText>> = {
  image: { en: '[Photo]', zh: '[图片]' },
  file: { en: '[File]', zh: '[文件]' },
  note: { en: '[Note]', zh: '[笔记]' },
  red_packet: { en: '[Red packet]', zh: '[红包]' },
};

function buildPush(message: Message, userId: string, groupTitle: string | null): Push {
  const { orgId, kind, sender } = message;
  const prefix = KIND_PREFIXES[kind] ?? toLocalizedText('');
  const fullText = kind === 'file' && message.attachment ? message.attachment.name : message.text;
  const text = Array.from(fullText).slice(0, PUSH_TEXT_LENGTH).join('');
  const title = groupTitle ? `${sender.displayName} · ${groupTitle}` : sender.displayName;

  return {
    userId,
    orgId,
    category: 'messages',
    title: toLocalizedText(title),
    body: { en: `${prefix.en} ${text}`.trim(), zh: `${prefix.zh} ${text}`.trim() },
    link: buildLink(orgId, `conversations/${message.conversationId}`),
  };
}

function mentionsUser(message: Message, userId: string): boolean {
  return message.mentions.some((user) => user.id === userId);
}

export const pushMessagesJob = defineQueuedJob({
  name: 'push_messages',
  payloadSchema: z.object({ messageIds: z.array(idSchema) }),
  async handler(context, { messageIds }) {
    const messages = await loadMessages(context, messageIds);
    const conversationIds = messages.map((message) => message.conversationId);
    const participants = await selectActiveParticipants(context)
      .innerJoin('conversations', 'conversations.id', 'participants.conversationId')
      .select([
        'conversationId',
        'participants.userId',
        'lastReadSequenceNumber',
        'isMuted',
        'title',
      ])
      .where(matchesAnyId('conversationId', conversationIds))
      .execute();

    const pushes = messages
      .filter((message) => !message.isRecalled)
      .flatMap((message) =>
        participants
          .filter(
            (participant) =>
              participant.conversationId === message.conversationId &&
              participant.userId !== message.senderId &&
              participant.lastReadSequenceNumber < message.sequenceNumber &&
              (!participant.isMuted || mentionsUser(message, participant.userId)),
          )
          .map((participant) => buildPush(message, participant.userId, participant.title)),
      );
    await enqueuePushes(context, pushes);
  },
});

/** The inbox entry omits the message's text, so that a recall leaves no copy of it. */
async function addMentionEntries(
  context: ServerContext,
  message: Message,
  groupTitle: string | null | undefined,
): Promise<void> {
  const senderName = message.sender.displayName;
  await addInboxEntries(context, {
    orgId: message.orgId,
    userIds: message.mentions.map((user) => user.id).filter((id) => id !== message.senderId),
    category: 'messages',
    title: { en: `${senderName} mentioned you`, zh: `${senderName} 提到了你` },
    body: groupTitle ? toLocalizedText(groupTitle) : { en: 'In a chat', zh: '在聊天中' },
    path: `conversations/${message.conversationId}?sequenceNumber=${message.sequenceNumber}`,
  });
}

export async function notifyOfMessages(
  context: ServerContext,
  messages: Message[],
  conversations: Map<string, ConversationRow>,
  participants: ParticipantsByConversation,
): Promise<void> {
  const messageIds: string[] = [];
  for (const message of messages) {
    if (message.kind === 'notice') continue;

    const { id, conversationId, mentions } = message;
    if (mentions.length > 0) {
      await addMentionEntries(context, message, conversations.get(conversationId)?.title);
    }
    if (participants.get(conversationId)?.some((user) => user.hasPushToken)) messageIds.push(id);
  }

  if (context.pushGateway && messageIds.length > 0) {
    await enqueueJobs(context, pushMessagesJob, [{ messageIds }]);
  }
}
