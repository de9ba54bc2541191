import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Screen } from '@/src/components/screen/Screen';
import { QueryList } from '@/src/components/states/QueryList';
import { QueryView } from '@/src/components/states/QueryView';
import { useConversation } from '@/src/features/chat/useConversations';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';
import { ChatSettings } from './components/ChatSettings';
import { ParticipantRow } from './components/ParticipantRow';

export function ChatDetailsScreen({ route }: RootStackScreenProps<'ChatDetails'>): ReactElement {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const conversationQuery = useConversation(conversationId);
  const participantQuery = usePagedQuery(api.endpoints.listParticipants, { orgId, conversationId });

  return (
    <Screen title={t('chat.details.title')}>
      <QueryView query={conversationQuery}>
        {(conversation) => (
          <QueryList
            query={{
              ...participantQuery,
              data: participantQuery.data?.filter(({ id }) => conversation.memberIds.includes(id)),
            }}
            header={<ChatSettings conversation={conversation} />}
            getSectionTitle={() => t('members.count', { count: conversation.memberIds.length })}
            renderItem={({ item }) => <ParticipantRow conversation={conversation} person={item} />}
            emptyState={null}
          />
        )}
      </QueryView>
    </Screen>
  );
}
