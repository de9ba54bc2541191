import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { RowGroup } from '@/src/components/Card';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { QueryList } from '@/src/components/states/QueryList';
import { QueryView } from '@/src/components/states/QueryView';
import { useConversation } from '@/src/features/chat/useConversations';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api, type Conversation } from '@/src/services/api/generated';
import { ChatSettings } from './components/ChatSettings';
import { ParticipantRow } from './components/ParticipantRow';

function GroupDetails({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { id: conversationId, orgId, memberIds } = conversation;
  const query = usePagedQuery(api.endpoints.listParticipants, { orgId, conversationId });

  return (
    <QueryList
      query={{ ...query, data: query.data?.filter(({ id }) => memberIds.includes(id)) }}
      header={<ChatSettings conversation={conversation} />}
      getSectionTitle={() => t('members.count', { count: memberIds.length })}
      renderItem={({ item }) => <ParticipantRow conversation={conversation} person={item} />}
      emptyState={null}
    />
  );
}

function DirectChatDetails({ conversation }: { conversation: Conversation }): ReactElement {
  return (
    <ScrollContent>
      <ChatSettings conversation={conversation} />
      <RowGroup>
        {conversation.peers.map((peer) => (
          <ParticipantRow key={peer.id} conversation={conversation} person={peer} />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}

export function ChatDetailsScreen({ route }: RootStackScreenProps<'ChatDetails'>): ReactElement {
  const { t } = useTranslation();
  const query = useConversation(route.params.conversationId);
  const Details = query.data?.kind === 'group' ? GroupDetails : DirectChatDetails;

  return (
    <Screen title={t('chat.details.title')}>
      <QueryView query={query}>
        {(conversation) => <Details conversation={conversation} />}
      </QueryView>
    </Screen>
  );
}
