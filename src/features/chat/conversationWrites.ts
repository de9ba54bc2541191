import {
  api,
  type Conversation,
  type UpdateConversationApiArg,
  type UserSummary,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import type { PendingChange } from '../outbox/types';
import { selectCurrentUser, toUserSummary } from '../profile/profile';
import { deriveDirectConversationId, getConversationTitle } from './conversationRules';

const MAX_PEER_COUNT = 3;

type NewConversation = Pick<Conversation, 'id' | 'orgId' | 'kind' | 'title'>;

function createConversation(
  fields: NewConversation,
  people: UserSummary[],
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const { id, orgId, kind, title } = fields;
    const { id: userId } = selectCurrentUser(getState());
    const memberIds = people.map((person) => person.id);
    const conversation: Conversation = {
      ...fields,
      memberIds: [userId, ...memberIds],
      peers: people.slice(0, MAX_PEER_COUNT).map(toUserSummary),
      managerId: kind === 'group' ? userId : null,
      lastMessage: null,
      lastMessageAt: new Date().toISOString(),
      lastText: '',
      firstSequenceNumber: 1,
      lastSequenceNumber: 0,
      lastReadSequenceNumber: 0,
      revision: 0,
      unreadCount: 0,
      unreadMentionCount: 0,
      isPinned: false,
      isMuted: false,
      canManage: kind === 'group',
      canSend: true,
    };

    await dispatch(
      submitWrite(
        api.endpoints.createConversation,
        { orgId, body: { id, kind, memberIds, title: title ?? undefined } },
        {
          summary: { titleKey: 'chat.newChat', text: getConversationTitle(conversation) },
          change: { resource: 'conversations', recordId: id, type: 'create', fields: conversation },
        },
      ),
    );
    return id;
  };
}

/** Resolves to the id of the one direct conversation with `peer`, creating it when needed. */
export function openDirectConversation(
  orgId: string,
  peer: UserSummary,
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const state = getState();
    const id = deriveDirectConversationId(orgId, [selectCurrentUser(state).id, peer.id]);
    const isQueued = selectOutboxEntries(state).some((entry) => entry.change.recordId === id);
    if (isQueued || state.chat.conversations[id]) return id;

    return dispatch(createConversation({ id, orgId, kind: 'direct', title: null }, [peer]));
  };
}

export function createGroup(
  orgId: string,
  title: string,
  people: UserSummary[],
): AppThunk<Promise<string>> {
  return createConversation({ id: generateId(), orgId, kind: 'group', title }, people);
}

function buildUpdate({ id }: Conversation, fields: Partial<Conversation>): PendingChange {
  return { resource: 'conversations', recordId: id, type: 'update', fields };
}

export function updateConversation(
  conversation: Conversation,
  changes: UpdateConversationApiArg['body'],
): AppThunk<Promise<WriteOutcome>> {
  const args = { orgId: conversation.orgId, conversationId: conversation.id, body: changes };
  return submitWrite(api.endpoints.updateConversation, args, {
    summary: {
      titleKey: 'chat.details.title',
      text: changes.title ?? getConversationTitle(conversation),
    },
    change: buildUpdate(conversation, changes),
  });
}

export function addGroupMembers(
  group: Conversation,
  people: UserSummary[],
): AppThunk<Promise<WriteOutcome>> {
  const memberIds = people.map((person) => person.id);
  const args = { orgId: group.orgId, conversationId: group.id, body: { memberIds } };
  return submitWrite(api.endpoints.addGroupMembers, args, {
    summary: {
      titleKey: 'chat.details.addMembers',
      text: people.map((person) => person.displayName).join(', '),
    },
    change: buildUpdate(group, { memberIds: [...group.memberIds, ...memberIds] }),
  });
}

export function removeGroupMember(
  group: Conversation,
  person: UserSummary,
): AppThunk<Promise<WriteOutcome>> {
  const args = { orgId: group.orgId, conversationId: group.id, userId: person.id };
  return submitWrite(api.endpoints.removeGroupMember, args, {
    summary: { titleKey: 'chat.details.removeMember', text: person.displayName },
    change: buildUpdate(group, { memberIds: group.memberIds.filter((id) => id !== person.id) }),
  });
}

export function leaveGroup(group: Conversation, userId: string): AppThunk<Promise<WriteOutcome>> {
  const args = { orgId: group.orgId, conversationId: group.id, userId };
  return submitWrite(api.endpoints.removeGroupMember, args, {
    summary: { titleKey: 'chat.details.leave', text: getConversationTitle(group) },
    change: { resource: 'conversations', recordId: group.id, type: 'delete' },
  });
}
