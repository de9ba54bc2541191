import { api, type Message } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import type { ConversationKey } from '../chat/chatFetching';
import { buildPendingMessage } from '../chat/messageWrites';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import type { NewOutboxEntry } from '../outbox/types';
import { selectCurrentUser } from '../profile/profile';
import { formatNoteText, type LocalNote, type NoteDraft, type NoteText } from './noteRules';

function describeSave(
  type: 'create' | 'update',
  userId: string,
  draft: NoteDraft,
): Pick<NewOutboxEntry, 'summary' | 'change'> {
  const fields: LocalNote = {
    ...draft,
    userId,
    isConflictCopy: false,
    updatedAt: new Date().toISOString(),
  };
  return {
    summary: { titleKey: 'notes.note', text: formatNoteText(draft) },
    change: { resource: 'notes', recordId: draft.id, type, fields },
  };
}

export function createNote(userId: string, draft: NoteDraft): AppThunk<Promise<WriteOutcome>> {
  const { id, title, body, tags, editSessionId } = draft;
  return submitWrite(
    api.endpoints.createNote,
    { body: { id, title, body, tags, editSessionId } },
    describeSave('create', userId, draft),
  );
}

/** Sends the whole content, from which the server recreates a note that another device deleted. */
export function updateNote(userId: string, draft: NoteDraft): AppThunk<Promise<WriteOutcome>> {
  const { id: noteId, version: baseVersion, ...fields } = draft;
  return submitWrite(
    api.endpoints.updateNote,
    { noteId, body: { ...fields, baseVersion } },
    describeSave('update', userId, draft),
  );
}

export function deleteNote(noteId: string, title: string): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteNote,
    { noteId },
    {
      summary: { titleKey: 'notes.delete.action', text: title },
      change: { resource: 'notes', recordId: noteId, type: 'delete' },
    },
  );
}

export function shareNoteToChat(
  conversation: ConversationKey,
  note: NoteText,
): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, getState) => {
    const { id: conversationId, orgId } = conversation;
    const title = note.title.trim();
    const text = note.body.trim();
    const message: Message = {
      ...buildPendingMessage(conversation, selectCurrentUser(getState()), { text }),
      kind: 'note',
      card: { kind: 'note', title },
    };

    return dispatch(
      submitWrite(
        api.endpoints.shareNote,
        { orgId, conversationId, body: { id: message.clientId, title, text } },
        {
          orderingKey: conversationId,
          summary: { titleKey: 'notes.share.chat', text: formatNoteText(note) },
          change: { resource: 'messages', recordId: message.id, type: 'create', fields: message },
        },
      ),
    );
  };
}
