import type { ReactElement } from 'react';
import { Avatar, pickTileColor } from '@/src/components/Avatar';
import { IconTile } from '@/src/components/IconTile';
import type { Conversation } from '@/src/services/api/generated';

export function ConversationAvatar({
  conversation,
  size,
}: {
  conversation: Conversation;
  size?: number;
}): ReactElement {
  const [peer] = conversation.peers;
  if (conversation.kind === 'direct' && peer) return <Avatar person={peer} size={size} />;
  return <IconTile icon="people" color={pickTileColor(conversation.id)} size={size} />;
}
