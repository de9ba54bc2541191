import type { ReactElement } from 'react';
import {
  ConversationPickerSheet,
  type PickedConversation,
} from '@/app/components/chat/ConversationPickerSheet';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { MAX_MESSAGE_LENGTH } from '@/src/constants/limits';
import type { NoteText } from '@/src/features/notes/noteRules';
import { shareNoteToChat } from '@/src/features/notes/noteWrites';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';

export function useSendNote(): (conversation: PickedConversation, note: NoteText) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();

  return async (conversation, note) => {
    const outcome = await dispatch(shareNoteToChat(conversation, note));
    showToast(
      outcome === 'sent'
        ? t('chat.sentTo', { title: conversation.title })
        : t('common.saved.queued'),
    );
  };
}

/** Sends `note` to the picked chat, or first has the user shorten it. */
export function NoteChatPicker({
  note,
  ...overlayProps
}: OverlayProps & { note: NoteText }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const sendNote = useSendNote();
  const { title, body } = note;

  async function shareNote(conversation: PickedConversation): Promise<void> {
    if (body.trim().length <= MAX_MESSAGE_LENGTH) return sendNote(conversation, note);
    navigation.navigate('ShortenNote', { conversation, note: { title, body } });
  }

  return (
    <ConversationPickerSheet {...overlayProps} title={t('notes.share.chat')} onPick={shareNote} />
  );
}
