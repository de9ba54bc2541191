import { MAX_PAGE_SIZE } from '@/src/constants/limits';
import { toApiError } from '@/src/services/api/apiError';
import { callEndpoint } from '@/src/services/api/endpoints';
import {
  api,
  type Conversation,
  type ListMessagesApiArg,
  type Message,
  type MessagePage,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { selectCurrentUser } from '../profile/profile';
import {
  conversationRemoved,
  conversationsFetched,
  listFetchEnded,
  messagesReceived,
  timelineExtended,
  timelineReplaced,
} from './chatSlice';

const MAX_CATCH_UP_COUNT = 300;
const CATCH_UP_PAGE_SIZE = 100;
/** How many earlier messages are loaded above a message that the chat opens at. */
const CONTEXT_MESSAGE_COUNT = 20;

export type ConversationKey = Pick<Conversation, 'id' | 'orgId'>;
type MessageQuery = Omit<ListMessagesApiArg, 'orgId' | 'conversationId'>;

function fetchMessagePage(
  { id, orgId }: ConversationKey,
  query: MessageQuery,
): AppThunk<Promise<MessagePage>> {
  return (_dispatch, _getState, { httpClient }) =>
    callEndpoint(httpClient, api.endpoints.listMessages, { orgId, conversationId: id, ...query });
}

/** Removes the conversation when the user no longer participates in it. */
export function fetchConversation({ id, orgId }: ConversationKey): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    try {
      const args = { orgId, conversationId: id };
      dispatch(
        conversationsFetched([await callEndpoint(httpClient, api.endpoints.getConversation, args)]),
      );
    } catch (error) {
      if (![403, 404].includes(toApiError(error).status)) throw error;
      dispatch(conversationRemoved(id));
    }
  };
}

export function fetchConversationList(orgId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    const knownConversations = Object.values(getState().chat.conversations);
    const unlistedIds = new Set(
      knownConversations.filter((known) => known.orgId === orgId).map(({ id }) => id),
    );
    try {
      let cursor: string | undefined;
      do {
        const page = await callEndpoint(httpClient, api.endpoints.listConversations, {
          orgId,
          cursor,
          limit: MAX_PAGE_SIZE,
        });
        dispatch(conversationsFetched(page.items));
        for (const { id } of page.items) unlistedIds.delete(id);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);

      // A new message can move a conversation to a page already read, so absence proves nothing.
      for (const id of unlistedIds) await dispatch(fetchConversation({ id, orgId }));
      dispatch(listFetchEnded({ orgId, error: null }));
    } catch (error) {
      dispatch(listFetchEnded({ orgId, error: toApiError(error) }));
    }
  };
}

export function fetchNewestMessages(conversation: ConversationKey): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const page = await dispatch(fetchMessagePage(conversation, {}));
    dispatch(timelineReplaced({ conversationId: conversation.id, page, hasNewer: false }));
  };
}

export function fetchMessagesAround(
  conversation: ConversationKey,
  sequenceNumber: number,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const afterSequenceNumber = Math.max(0, sequenceNumber - CONTEXT_MESSAGE_COUNT - 1);
    const page = await dispatch(fetchMessagePage(conversation, { afterSequenceNumber }));
    dispatch(
      timelineReplaced({
        conversationId: conversation.id,
        page,
        hasNewer: page.nextCursor !== null,
      }),
    );
  };
}

export function fetchAdjacentMessages(
  conversation: ConversationKey,
  direction: 'older' | 'newer',
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const messages = getState().chat.timelines[conversation.id]?.messages ?? [];
    const query =
      direction === 'older'
        ? { beforeSequenceNumber: messages[0]?.sequenceNumber }
        : { afterSequenceNumber: messages.at(-1)?.sequenceNumber };
    const page = await dispatch(fetchMessagePage(conversation, query));
    dispatch(timelineExtended({ conversationId: conversation.id, page }));
  };
}

/** Fetches what changed after `afterRevision`, or the newest page when that is too much. */
export function catchUpTimeline(
  conversation: ConversationKey,
  afterRevision: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const messages: Message[] = [];
    let cursor: string | undefined;

    while (messages.length < MAX_CATCH_UP_COUNT) {
      const page = await dispatch(
        fetchMessagePage(conversation, { afterRevision, cursor, limit: CATCH_UP_PAGE_SIZE }),
      );
      messages.push(...page.items);
      if (page.nextCursor === null) {
        const coveredRevisions = { after: afterRevision, through: page.revision };
        const userId = selectCurrentUser(getState()).id;
        dispatch(
          messagesReceived({ conversationId: conversation.id, messages, userId, coveredRevisions }),
        );
        return;
      }
      cursor = page.nextCursor;
    }
    await dispatch(fetchNewestMessages(conversation));
  };
}
