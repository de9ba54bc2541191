import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { countCompletions } from '@/src/features/tasks/taskRules';
import { useTranslation } from '@/src/i18n';
import type { Task } from '@/src/services/api/generated';

export function TaskAssignees({ task }: { task: Task }): ReactElement {
  const navigation = useRootNavigation();
  const { t, formatDateTime } = useTranslation();
  const progressText = t('tasks.progress', {
    completed: countCompletions(task),
    total: task.assignees.length,
  });

  return (
    <>
      <SectionTitle
        title={
          task.completionMode === 'all'
            ? `${t('tasks.assignees')} · ${progressText}`
            : t('tasks.assignees')
        }
      />
      <RowGroup>
        {task.assignees.map(({ user, completedAt }) => (
          <ListRow
            key={user.id}
            leading={<Avatar person={user} size={32} />}
            title={user.displayName}
            value={completedAt ? formatDateTime(completedAt) : undefined}
            trailing={completedAt !== null && <Icon name="checkmark-circle" color="success" />}
            aria-label={
              completedAt
                ? t('tasks.closedBy.done', {
                    name: user.displayName,
                    time: formatDateTime(completedAt),
                  })
                : undefined
            }
            onPress={() => navigation.navigate('MemberProfile', { userId: user.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
