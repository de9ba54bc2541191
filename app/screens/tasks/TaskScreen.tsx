import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { QueryView } from '@/src/components/states/QueryView';
import { useTask } from '@/src/features/tasks/useTasks';
import { useTranslation } from '@/src/i18n';
import { TaskAssignees } from './components/TaskAssignees';
import { TaskCard } from './components/TaskCard';
import { TaskCommentComposer } from './components/TaskCommentComposer';
import { TaskComments } from './components/TaskComments';
import { useTaskActions } from './useTaskActions';

export function TaskScreen({ route }: RootStackScreenProps<'Task'>): ReactElement {
  const { t } = useTranslation();
  const { showCreatorMenu } = useTaskActions();
  const query = useTask(route.params.taskId, route.params.listedTask);
  const task = query.data;

  return (
    <Screen
      title={t('tasks.title')}
      actions={[
        task?.canEdit && {
          icon: 'ellipsis-horizontal',
          label: t('common.more'),
          onPress: () => showCreatorMenu(task),
        },
      ]}
      footer={task && <TaskCommentComposer task={task} />}
    >
      <QueryView query={query}>
        {(loadedTask) => (
          <ScrollContent onRefresh={query.refetch}>
            <TaskCard task={loadedTask} />
            <TaskAssignees task={loadedTask} />
            <TaskComments task={loadedTask} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
