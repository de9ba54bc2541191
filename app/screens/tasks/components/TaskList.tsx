import { useState, type ReactElement, type ReactNode } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { FilterChips } from '@/src/components/FilterChips';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useMemberSearch } from '@/src/features/members/useMemberSearch';
import type { TaskFilter } from '@/src/features/tasks/taskRules';
import { useDueGrouping } from '@/src/features/tasks/useDueGrouping';
import { useTaskList } from '@/src/features/tasks/useTasks';
import { useTranslation } from '@/src/i18n';
import { TaskRow } from './TaskRow';

const PROGRESS_FILTERS = ['open', 'finished'] as const;

export function TaskList({
  scope,
  header,
}: {
  scope: TaskFilter['scope'];
  header: ReactNode;
}): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const getDueGroup = useDueGrouping();
  const [progress, setProgress] = useState<TaskFilter['progress']>('open');
  const query = useTaskList({ scope, progress });
  const emptyKey = progress === 'open' ? scope : progress;
  // Fills the response cache with the directory, so that assignees can be chosen offline.
  useMemberSearch('');

  return (
    <QueryList
      query={query}
      header={
        <>
          {header}
          <FilterChips
            value={progress}
            onChange={setProgress}
            options={PROGRESS_FILTERS.map((value) => ({
              value,
              label: t(`tasks.filters.${value}`),
            }))}
          />
        </>
      }
      getSectionTitle={(task) =>
        progress === 'open' ? t(`tasks.groups.${getDueGroup(task)}`) : ''
      }
      renderItem={({ item }) => <TaskRow task={item} dueGroup={getDueGroup(item)} />}
      emptyState={
        <EmptyState
          icon="checkbox"
          title={t(`tasks.empty.${emptyKey}.title`)}
          hint={t(`tasks.empty.${emptyKey}.hint`)}
          action={{ label: t('tasks.new'), onPress: () => navigation.navigate('TaskForm') }}
        />
      }
    />
  );
}
