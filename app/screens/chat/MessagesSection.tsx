import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { QuickActionButton } from '@/app/components/QuickActionButton';
import { QueryList } from '@/src/components/states/QueryList';
import { useConversationList } from '@/src/features/chat/useConversations';
import { useAppSelector } from '@/src/store/hooks';
import { ConversationRow } from './components/ConversationRow';
import { NoChats } from './components/NoChats';

export function MessagesSection(): ReactElement {
  const query = useConversationList();
  const draftIds = useAppSelector(
    (state) => Object.keys(state.drafts.byConversationId),
    shallowEqual,
  );
  // Opening a direct chat creates it for both people. It is listed once something has been written.
  const data = query.data?.filter(
    ({ id, kind, lastMessage }) => kind === 'group' || lastMessage || draftIds.includes(id),
  );

  return (
    <>
      <QueryList
        query={{ ...query, data }}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        emptyState={<NoChats />}
      />
      <QuickActionButton />
    </>
  );
}
