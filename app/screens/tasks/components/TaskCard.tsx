import type { ReactElement } from 'react';
import { AttachmentList } from '@/app/components/media/AttachmentList';
import { SyncTag } from '@/app/components/SyncTag';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { Row } from '@/src/components/Layout';
import { Notice } from '@/src/components/states/Notice';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useCurrentUser } from '@/src/features/profile/profile';
import { canCompleteTask, canReopenTask } from '@/src/features/tasks/taskRules';
import { useDueGrouping } from '@/src/features/tasks/useDueGrouping';
import { useTranslation } from '@/src/i18n';
import type { Task } from '@/src/services/api/generated';
import { useTaskActions } from '../useTaskActions';
import { TaskStatusTag } from './TaskStatusTag';

function StatusButton({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const { id: userId } = useCurrentUser();
  const { changeStatus } = useTaskActions();
  const hasOwnPart =
    task.completionMode === 'all' &&
    task.assigneeIds.length > 1 &&
    task.assigneeIds.includes(userId);

  if (canCompleteTask(task, userId)) {
    return (
      <Button
        icon="checkmark"
        label={t(hasOwnPart ? 'tasks.completeOwnPart' : 'tasks.complete')}
        onPress={() => changeStatus(task, 'done')}
      />
    );
  }
  if (!canReopenTask(task, userId)) return null;
  return (
    <Button
      variant="tinted"
      icon="arrow-undo"
      label={t('tasks.reopen')}
      onPress={() => changeStatus(task, 'open')}
    />
  );
}

export function TaskCard({ task }: { task: PendingRecord<Task> }): ReactElement {
  const { t, formatDateTime } = useTranslation();
  const getDueGroup = useDueGrouping();
  const { status, dueAt, closedAt, closedBy } = task;

  return (
    <Card>
      <Row canWrap>
        <TaskStatusTag status={status} />
        {status === 'open' && getDueGroup(task) === 'overdue' && (
          <Tag tone="danger" label={t('tasks.groups.overdue')} />
        )}
        <SyncTag entry={task.outboxEntry} />
      </Row>
      <Typography selectable variant="title">
        {task.title}
      </Typography>
      {task.description !== '' && <Typography selectable>{task.description}</Typography>}
      <DetailRow label={t('tasks.creator')} value={task.creator.displayName} />
      <DetailRow
        label={t('tasks.due')}
        value={dueAt ? formatDateTime(dueAt) : t('tasks.groups.noDate')}
      />
      {task.assignees.length > 1 && (
        <DetailRow
          label={t('tasks.completionMode.label')}
          value={t(`tasks.completionMode.${task.completionMode}`)}
        />
      )}
      <AttachmentList attachments={task.attachments} />
      {status !== 'open' && closedAt !== null && closedBy && (
        <Notice
          tone={status === 'done' ? 'success' : 'neutral'}
          icon={status === 'done' ? 'checkmark-circle' : 'close-circle'}
          text={t(`tasks.closedBy.${status}`, {
            name: closedBy.displayName,
            time: formatDateTime(closedAt),
          })}
        />
      )}
      <StatusButton task={task} />
    </Card>
  );
}
