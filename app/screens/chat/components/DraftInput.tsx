import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ComposerInput } from '@/src/components/ComposerInput';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { MAX_MESSAGE_LENGTH } from '@/src/constants/limits';
import { draftChanged, type Draft } from '@/src/features/chat/draftsSlice';
import { findMentionQuery, insertMention } from '@/src/features/chat/mentions';
import { sendDraft } from '@/src/features/chat/messageWrites';
import { useTypingReporter } from '@/src/features/chat/useTyping';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { AttachButton, type SendControlProps } from './AttachButton';
import { MentionPicker } from './MentionPicker';

const EMPTY_DRAFT: Draft = { text: '', mentions: [] };

export function DraftInput(props: SendControlProps): ReactElement {
  const { conversation, quotedMessage, onSend } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const reportTyping = useTypingReporter(conversation.id);
  const inputRef = useRef<TextInput>(null);
  const draft = useAppSelector(
    (state) => state.drafts.byConversationId[conversation.id] ?? EMPTY_DRAFT,
  );
  // Counted from the end of the text, where it stays valid while characters are typed before it.
  const [cursorOffsetFromEnd, setCursorOffsetFromEnd] = useState(0);
  const cursorIndex = draft.text.length - cursorOffsetFromEnd;

  useEffect(() => {
    if (quotedMessage) inputRef.current?.focus();
  }, [quotedMessage]);

  function saveDraft(nextDraft: Draft): void {
    dispatch(draftChanged({ conversationId: conversation.id, draft: nextDraft }));
    reportTyping();
  }

  function sendText(): void {
    runAction(() => dispatch(sendDraft(conversation, quotedMessage)));
    onSend();
  }

  return (
    <>
      {conversation.kind === 'group' && (
        <MentionPicker
          conversation={conversation}
          query={findMentionQuery(draft.text, cursorIndex)}
          onPick={(user) => saveDraft(insertMention(draft, cursorIndex, user))}
        />
      )}
      <ComposerInput
        ref={inputRef}
        label={t('chat.message')}
        maxLength={MAX_MESSAGE_LENGTH}
        value={draft.text}
        onChangeText={(text) => saveDraft({ ...draft, text })}
        onSelectionChange={(event) =>
          setCursorOffsetFromEnd(Math.max(draft.text.length - event.nativeEvent.selection.end, 0))
        }
        leading={<AttachButton {...props} />}
        submitButton={{ icon: 'arrow-up', label: t('common.send'), onPress: sendText }}
      />
    </>
  );
}
