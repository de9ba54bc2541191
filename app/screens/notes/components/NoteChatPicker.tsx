import type { ReactElement } from 'react';
import {
  ConversationPickerSheet,
  type PickedConversation,
} from '@/app/components/chat/ConversationPickerSheet';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { MAX_MESSAGE_LENGTH } from '@/src/constants/limits';
import type { NoteText } from '@/src/features/notes/noteRules';
import { useTranslation } from '@/src/i18n';
import { useSendNote } from '../useSendNote';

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
