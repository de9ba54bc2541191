import type { PickedConversation } from '@/app/components/chat/ConversationPickerSheet';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import type { NoteText } from '@/src/features/notes/noteRules';
import { shareNoteToChat } from '@/src/features/notes/noteWrites';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';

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
