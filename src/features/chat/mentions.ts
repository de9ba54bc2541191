import type { UserSummary } from '@/src/services/api/generated';
import type { Draft } from './draftsSlice';

/** The partial name after an "@" that ends at `cursorIndex`. An "@" inside an email address has none. */
export function findMentionQuery(text: string, cursorIndex: number): string | undefined {
  return /(?:^|[^\w.])@([^\s@]{0,30})$/.exec(text.slice(0, cursorIndex))?.[1];
}

export function insertMention(
  { text, mentions }: Draft,
  cursorIndex: number,
  user: UserSummary,
): Draft {
  const textBeforeCursor = text.slice(0, cursorIndex);
  const textBeforeMention = textBeforeCursor.slice(0, textBeforeCursor.lastIndexOf('@'));
  return {
    text: `${textBeforeMention}@${user.displayName} ${text.slice(cursorIndex)}`,
    mentions: [...mentions.filter(({ id }) => id !== user.id), user],
  };
}
