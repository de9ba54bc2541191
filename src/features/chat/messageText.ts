import { find as findLinks } from 'linkifyjs';
import type { Translate } from '@/src/i18n';
import type {
  Conversation,
  Message,
  NoticeCard,
  Quote,
  UserSummary,
} from '@/src/services/api/generated';
import { isOpenableUrl } from '@/src/utils/urls';

export interface TextSegment {
  text: string;
  url?: string;
  mentionedUserId?: string;
}

function findMentions(text: string, user: UserSummary): (TextSegment & { start: number })[] {
  const mention = `@${user.displayName}`;
  const matches = [];
  for (let start = text.indexOf(mention); start >= 0; start = text.indexOf(mention, start + 1)) {
    matches.push({ start, text: mention, mentionedUserId: user.id });
  }
  return matches;
}

/** Splits a message into plain text, links and mentions. The segments join to the original text. */
export function splitMessageText(text: string, mentions: UserSummary[]): TextSegment[] {
  const links = findLinks(text, { defaultProtocol: 'https' })
    .filter((link) => isOpenableUrl(link.href))
    .map((link) => ({ start: link.start, text: link.value, url: link.href }));
  const matches = [...links, ...mentions.flatMap((user) => findMentions(text, user))].sort(
    (first, second) => first.start - second.start || second.text.length - first.text.length,
  );

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, ...segment } of matches) {
    if (start < offset) continue;
    segments.push({ text: text.slice(offset, start) }, segment);
    offset = start + segment.text.length;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== '');
}

/** One line for a quote or a list preview, such as "[File] Budget.pdf". */
export function summarizeContent(
  { kind, text, attachment, isRecalled }: Quote,
  t: Translate,
): string {
  if (isRecalled) return t('chat.recalledQuote');
  if (kind === 'text' || kind === 'notice') return text;
  return `${t(`chat.kinds.${kind}`)} ${kind === 'file' ? (attachment?.name ?? '') : text}`.trim();
}

function describeNotice(message: Message, card: NoticeCard, name: string, t: Translate): string {
  const listedNames = message.mentions
    .map((user) => user.displayName)
    .join(t('common.listSeparator'));
  const count = card.memberCount - message.mentions.length;
  const names = count > 0 ? t('chat.namesAndMore', { names: listedNames, count }) : listedNames;
  return t(`chat.notices.${card.action}`, { name, names, title: message.text });
}

/** The centred line of a notice or a recalled message. Null for a message that has a bubble. */
export function describeEvent(message: Message, userId: string, t: Translate): string | null {
  const name = message.senderId === userId ? t('common.you') : message.sender.displayName;
  if (message.isRecalled) return t('chat.notices.recalled', { name });
  return message.card?.kind === 'notice' ? describeNotice(message, message.card, name, t) : null;
}

function describeLastMessage(
  { kind, lastMessage }: Conversation,
  userId: string,
  t: Translate,
): string {
  if (!lastMessage) return t('chat.noMessages.title');

  const isOwn = lastMessage.senderId === userId;
  const name = isOwn ? t('common.you') : (lastMessage.sender.displayName.split(' ')[0] ?? '');
  const content = summarizeContent(lastMessage, t);
  const text = isOwn || kind === 'group' ? t('chat.preview', { name, content }) : content;
  return describeEvent(lastMessage, userId, t) ?? text;
}

/** The second line of a conversation's row. `label` is a highlighted prefix, such as "Draft". */
export function describeLastActivity(
  conversation: Conversation,
  { userId, draftText }: { userId: string; draftText: string | undefined },
  t: Translate,
): { label?: string; text: string } {
  const text = describeLastMessage(conversation, userId, t);
  if (conversation.unreadMentionCount > 0) return { label: t('chat.mentionLabel'), text };
  if (conversation.lastMessage?.status === 'failed') return { label: t('outbox.notSent'), text };
  return draftText ? { label: t('chat.draft'), text: draftText } : { text };
}
