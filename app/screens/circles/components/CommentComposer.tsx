import { useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { ComposerInput } from '@/src/components/ComposerInput';
import { useDiscardGuard } from '@/src/components/form/FormScreen';
import { IconButton } from '@/src/components/IconButton';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import {
  createComment,
  MAX_COMMENT_LENGTH,
  updateComment,
} from '@/src/features/circles/commentWrites';
import { useTranslation } from '@/src/i18n';
import type { CircleComment, CirclePost } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

interface CommentComposerProps {
  ref: Ref<TextInput>;
  autoFocus?: boolean;
  post: CirclePost;
  /** While set, the input holds this comment's text in place of a new comment. */
  editedComment: CircleComment | null;
  onEditedCommentChange: (comment: CircleComment | null) => void;
}

export function CommentComposer({
  ref,
  autoFocus,
  post,
  editedComment,
  onEditedCommentChange,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const [text, setText] = useState('');
  useDiscardGuard(text.trim() !== '' || editedComment !== null);

  async function sendComment(): Promise<void> {
    setText('');
    try {
      await dispatch(createComment(post.orgId, post.id, text.trim()));
    } catch (error) {
      setText(text);
      throw error;
    }
  }

  async function saveComment(comment: CircleComment): Promise<void> {
    await dispatch(updateComment(post.orgId, comment, comment.text.trim()));
    onEditedCommentChange(null);
  }

  if (editedComment) {
    return (
      <ComposerInput
        key={editedComment.id}
        autoFocus
        label={t('circles.comment.edit')}
        value={editedComment.text}
        onChangeText={(editedText) => onEditedCommentChange({ ...editedComment, text: editedText })}
        maxLength={MAX_COMMENT_LENGTH}
        leading={
          <IconButton
            icon="close"
            label={t('common.cancel')}
            onPress={() => onEditedCommentChange(null)}
          />
        }
        submitButton={{
          icon: 'checkmark',
          label: t('common.save'),
          onPress: () => runAction(() => saveComment(editedComment)),
        }}
      />
    );
  }
  return (
    <ComposerInput
      ref={ref}
      autoFocus={autoFocus}
      label={t('circles.comment.placeholder')}
      value={text}
      onChangeText={setText}
      maxLength={MAX_COMMENT_LENGTH}
      submitButton={{
        icon: 'arrow-up',
        label: t('common.send'),
        onPress: () => runAction(sendComment),
      }}
    />
  );
}
