import type { AppFeature } from '@/app/appFeature';
import { startChatEvents } from '@/src/features/chat/chatEvents';
import { startChatPersistence } from '@/src/features/chat/chatPersistence';
import { startChatReconciliation } from '@/src/features/chat/chatReconciliation';
import type { Conversation } from '@/src/services/api/generated';
import { ChatDetailsScreen } from './ChatDetailsScreen';
import { ChatScreen } from './ChatScreen';
import { MessageReadersScreen } from './MessageReadersScreen';
import { MessagesSection } from './MessagesSection';
import { NewChatScreen } from './NewChatScreen';
import { NewGroupScreen } from './NewGroupScreen';
import { RenameGroupScreen } from './RenameGroupScreen';
import { SharedMediaScreen } from './SharedMediaScreen';

export type ChatParamList = {
  /** With `sequenceNumber` the chat opens at that message. */
  Chat: { conversationId: string; sequenceNumber?: number | string };
  ChatDetails: { conversationId: string };
  SharedMedia: { conversationId: string };
  MessageReaders: { conversationId: string; messageId: string };
  NewChat: undefined;
  NewGroup: undefined;
  RenameGroup: { group: Conversation };
};

export const chatFeature: AppFeature = {
  screens: {
    Chat: { component: ChatScreen, path: 'conversations/:conversationId' },
    ChatDetails: { component: ChatDetailsScreen },
    SharedMedia: { component: SharedMediaScreen },
    MessageReaders: { component: MessageReadersScreen },
    NewChat: { component: NewChatScreen },
    NewGroup: { component: NewGroupScreen },
    RenameGroup: { component: RenameGroupScreen },
  },
  sessionProcesses: [startChatPersistence, startChatEvents, startChatReconciliation],
  collaborationSections: [{ order: 10, labelKey: 'chat.title', Component: MessagesSection }],
  quickActions: [
    {
      order: 10,
      labelKey: 'chat.newChat',
      icon: 'chatbubble',
      color: 'blue',
      onPress: (navigation) => navigation.navigate('NewChat'),
    },
    {
      order: 20,
      labelKey: 'chat.newGroup',
      icon: 'people',
      color: 'navy',
      onPress: (navigation) => navigation.navigate('NewGroup'),
    },
  ],
};
