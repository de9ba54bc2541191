import { useState, type ReactElement } from 'react';
import { MAX_COMMENT_LENGTH } from '@/app/screens/affairs/components/CommentSheet';
import { ComposerInput } from '@/src/components/ComposerInput';
import { useDiscardGuard } from '@/src/components/form/FormScreen';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useCurrentUser } from '@/src/features/profile/profile';
import { addTaskComment } from '@/src/features/tasks/taskComments';
import { useTranslation } from '@/src/i18n';
import type { Task } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function TaskCommentComposer({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const user = useCurrentUser();
  const [text, setText] = useState('');
  useDiscardGuard(text.trim() !== '');

  async function sendComment(): Promise<void> {
    // Cleared first, so that a second tap cannot send it again. A refusal restores it.
    setText('');
    try {
      await dispatch(addTaskComment(task, user, text.trim()));
    } catch (error) {
      setText((typedText) => text + typedText);
      throw error;
    }
  }

  return (
    <ComposerInput
      label={t('tasks.comments.add')}
      maxLength={MAX_COMMENT_LENGTH}
      value={text}
      onChangeText={setText}
      submitButton={{
        icon: 'arrow-up',
        label: t('common.send'),
        onPress: () => runAction(sendComment, t('tasks.comments.added')),
      }}
    />
  );
}
