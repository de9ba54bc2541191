import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncTag } from '@/app/components/SyncTag';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { SelectionMark } from '@/src/components/SelectionMark';
import { Tag } from '@/src/components/Tag';
import { Touchable } from '@/src/components/Touchable';
import { SPACING, type Tone } from '@/src/constants/theme';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useCurrentUser } from '@/src/features/profile/profile';
import {
  canCompleteTask,
  canReopenTask,
  countCompletions,
  type DueGroup,
} from '@/src/features/tasks/taskRules';
import { useTranslation, type Translate } from '@/src/i18n';
import type { Task } from '@/src/services/api/generated';
import { useTaskActions } from '../useTaskActions';
import { TaskStatusTag } from './TaskStatusTag';

const MARK_SIZE = 24;
const DUE_TONES: Partial<Record<DueGroup, Tone>> = { overdue: 'danger', today: 'warning' };

interface TaskRowProps {
  task: PendingRecord<Task>;
  dueGroup: DueGroup;
}

function describePeople(task: Task, userId: string, t: Translate): string {
  if (task.creatorId !== userId) return t('tasks.row.from', { name: task.creator.displayName });

  const names = task.assignees
    .filter(({ user }) => user.id !== userId)
    .map(({ user }) => user.displayName)
    .join(t('common.listSeparator'));
  if (names === '') return t('tasks.row.onlyYou');
  return t(task.assigneeIds.includes(userId) ? 'tasks.row.with' : 'tasks.row.to', { names });
}

function describeTask(task: Task, userId: string, t: Translate): string {
  const parts = [
    task.completionMode === 'all' &&
      t('tasks.progress', { completed: countCompletions(task), total: task.assignees.length }),
    describePeople(task, userId, t),
    task.attachments.length > 0 && t('tasks.row.fileCount', { count: task.attachments.length }),
  ];
  return parts.filter(Boolean).join(' · ');
}

function TaskRowTag({ task, dueGroup }: TaskRowProps): ReactElement | null {
  const { formatRecentTime } = useTranslation();
  if (task.outboxEntry) return <SyncTag entry={task.outboxEntry} />;
  if (task.status !== 'open') return <TaskStatusTag status={task.status} />;
  return task.dueAt ? (
    <Tag tone={DUE_TONES[dueGroup]} label={formatRecentTime(task.dueAt)} />
  ) : null;
}

export function TaskRow({ task, dueGroup }: TaskRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { id: userId } = useCurrentUser();
  const { changeStatus } = useTaskActions();
  const isChecked = !canCompleteTask(task, userId);
  const { outboxEntry, ...listedTask } = task;

  // The checkbox overlays the row's button instead of nesting in it, so screen readers reach both.
  return (
    <View>
      <ListRow
        leading={<View style={styles.markSpacer} />}
        title={task.title}
        subtitle={describeTask(task, userId, t)}
        tag={<TaskRowTag task={task} dueGroup={dueGroup} />}
        onPress={() => navigation.navigate('Task', { taskId: task.id, listedTask })}
      />
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={isChecked}
        disabled={isChecked && !canReopenTask(task, userId)}
        onPress={() => changeStatus(task, isChecked ? 'open' : 'done')}
        style={styles.checkbox}
      >
        {task.status === 'cancelled' ? (
          <Icon name="close-circle" size={MARK_SIZE} />
        ) : (
          <SelectionMark isSelected={isChecked} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  markSpacer: { width: MARK_SIZE },
  checkbox: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    justifyContent: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
});
