import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { ListQuery, QueryState } from '@/src/hooks/usePagedQuery';
import { NETWORK_ERROR, type ApiError } from '@/src/services/api/apiError';
import type { Conversation, Message } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import type { RootState } from '@/src/store/types';
import { selectIsOffline } from '../connection/connectionSlice';
import { useCurrentOrg } from '../orgs/currentOrg';
import { applyPendingChanges } from '../outbox/pendingChanges';
import { useOutboxEntries } from '../outbox/usePendingChanges';
import { fetchConversation, fetchConversationList } from './chatFetching';
import { compareConversations, getBadgeCount } from './conversationRules';

const NOT_FOUND_ERROR: ApiError = {
  status: 404,
  code: 'not_found',
  detail: 'The user is not a participant',
};

/** Badge counts by org id. */
export const selectUnreadCounts = createSelector(
  [(state: RootState) => state.chat.conversations],
  (conversations) => {
    const counts: Record<string, number> = {};
    for (const conversation of Object.values(conversations)) {
      counts[conversation.orgId] = (counts[conversation.orgId] ?? 0) + getBadgeCount(conversation);
    }
    return counts;
  },
);

/** The current org's conversations, pinned ones first. An unsent message counts as the last one. */
export function useConversationList(): ListQuery<Conversation> {
  const dispatch = useAppDispatch();
  const { id: orgId } = useCurrentOrg();
  const conversationsById = useAppSelector((state) => state.chat.conversations);
  const listResult = useAppSelector((state) => state.chat.listResults[orgId]);
  const isOffline = useAppSelector(selectIsOffline);
  const conversationEntries = useOutboxEntries('conversations');
  const messageEntries = useOutboxEntries('messages');

  const conversations = useMemo(() => {
    const unsentMessages = applyPendingChanges<Message>([], messageEntries, 'messages');
    const orgConversations = Object.values(conversationsById).filter(
      (item) => item.orgId === orgId,
    );

    return applyPendingChanges(orgConversations, conversationEntries, 'conversations')
      .map((conversation): Conversation => {
        const message = unsentMessages.findLast(
          ({ conversationId }) => conversationId === conversation.id,
        );
        if (!message?.outboxEntry) return conversation;
        const lastMessage = { ...message, status: message.outboxEntry.status };
        return { ...conversation, lastMessage, lastMessageAt: message.sentAt };
      })
      .sort(compareConversations);
  }, [conversationsById, conversationEntries, messageEntries, orgId]);

  return {
    data: conversations.length > 0 || listResult?.error === null ? conversations : undefined,
    error: listResult?.error ?? (isOffline ? NETWORK_ERROR : undefined),
    refetch: () => dispatch(fetchConversationList(orgId)),
  };
}

export function useConversation(conversationId: string): QueryState<Conversation> {
  const dispatch = useAppDispatch();
  const { id: orgId } = useCurrentOrg();
  const stored = useAppSelector((state) => state.chat.conversations[conversationId]);
  const entries = useOutboxEntries('conversations');
  const [fetchError, setFetchError] = useState<unknown>();
  const conversation = useMemo(
    () =>
      applyPendingChanges(stored ? [stored] : [], entries, 'conversations').find(
        ({ id }) => id === conversationId,
      ),
    [stored, entries, conversationId],
  );

  const isMissing = conversation === undefined;
  useEffect(() => {
    if (!isMissing) return;
    // The error is shown only when the conversation is still missing after the request.
    dispatch(fetchConversation({ id: conversationId, orgId })).then(
      () => setFetchError(NOT_FOUND_ERROR),
      setFetchError,
    );
  }, [dispatch, isMissing, conversationId, orgId]);

  return {
    data: conversation,
    error: isMissing ? fetchError : undefined,
    refetch: () => dispatch(fetchConversationList(orgId)),
  };
}
