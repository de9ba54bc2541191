import { useState, type ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { CommentSheet } from '@/app/screens/affairs/components/CommentSheet';
import { Button } from '@/src/components/Button';
import { Card, SectionTitle } from '@/src/components/Card';
import { IconButton } from '@/src/components/IconButton';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Notice } from '@/src/components/states/Notice';
import { ListSkeleton } from '@/src/components/states/Skeleton';
import { TimelineItem } from '@/src/components/TimelineItem';
import { Typography } from '@/src/components/Typography';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import {
  deleteTaskComment,
  editTaskComment,
  useTaskComments,
} from '@/src/features/tasks/taskComments';
import { useTranslation } from '@/src/i18n';
import type { Task, TaskComment } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

function CommentMenu({ comment }: { comment: PendingRecord<TaskComment> }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: orgId } = useCurrentOrg();
  const { showActions } = useFeedback();
  const { confirmDeletion } = useWriteActions();
  const [isEditing, setIsEditing] = useState(false);

  function requestDeletion(): void {
    confirmDeletion({
      title: t('tasks.comments.deleteTitle'),
      message: t('tasks.comments.deleteMessage'),
      deletion: deleteTaskComment(orgId, comment),
    });
  }

  function showMenu(): void {
    showActions({
      actions: [
        {
          label: t('tasks.comments.edit'),
          icon: 'create-outline',
          onPress: () => setIsEditing(true),
        },
        {
          label: t('tasks.comments.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: requestDeletion,
        },
      ],
    });
  }

  return (
    <>
      <SyncTag entry={comment.outboxEntry} />
      <IconButton
        icon="ellipsis-horizontal"
        size={18}
        label={t('tasks.comments.menu')}
        onPress={showMenu}
      />
      <CommentSheet
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('tasks.comments.edit')}
        initialText={comment.text}
        submitButton={{ label: t('common.save') }}
        onSubmit={(text) => dispatch(editTaskComment(orgId, comment, text))}
      />
    </>
  );
}

export function TaskComments({ task }: { task: Task }): ReactElement {
  const { t, describeError, formatDateTime } = useTranslation();
  const { data: comments, error, refetch, fetchNextPage } = useTaskComments(task);
  const placeholder = error ? (
    <Notice
      tone="neutral"
      text={describeError(error)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  ) : (
    <ListSkeleton />
  );

  return (
    <>
      <SectionTitle title={t('tasks.comments.title')} />
      {comments ? (
        <Card>
          {fetchNextPage && (
            <Button
              variant="link"
              label={t('tasks.comments.loadEarlier')}
              onPress={fetchNextPage}
            />
          )}
          {comments.length === 0 && (
            <Typography variant="secondary" color="secondaryText">
              {t('tasks.comments.empty')}
            </Typography>
          )}
          {comments.map((comment, index) => (
            <TimelineItem
              key={comment.id}
              person={comment.author}
              caption={formatDateTime(comment.createdAt)}
              text={comment.text}
              trailing={comment.canEdit && <CommentMenu comment={comment} />}
              isLast={index === comments.length - 1}
            />
          ))}
        </Card>
      ) : (
        placeholder
      )}
    </>
  );
}
