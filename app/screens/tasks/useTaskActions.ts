import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useCurrentUser } from '@/src/features/profile/profile';
import { deleteTask, setTaskStatus } from '@/src/features/tasks/taskWrites';
import { useTranslation } from '@/src/i18n';
import type { Task, TaskStatus } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

interface TaskActions {
  changeStatus: (task: Task, status: TaskStatus) => void;
  showCreatorMenu: (task: Task) => void;
}

export function useTaskActions(): TaskActions {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { runAction, showActions } = useFeedback();
  const { confirmAction, confirmDeletion } = useWriteActions();
  const user = useCurrentUser();

  function changeStatus(task: Task, status: TaskStatus): void {
    runAction(
      () => dispatch(setTaskStatus(task, status, user)),
      t(`tasks.statusChanged.${status}`),
    );
  }

  function confirmCancellation(task: Task): void {
    confirmAction(
      {
        icon: 'close-circle',
        title: t('tasks.cancel.title'),
        message: t('tasks.cancel.message'),
        confirmLabel: t('tasks.cancel.action'),
        cancelLabel: t('tasks.cancel.keep'),
        isDestructive: true,
        successText: t('tasks.statusChanged.cancelled'),
      },
      () => dispatch(setTaskStatus(task, 'cancelled', user)),
    );
  }

  function requestDeletion(task: Task): void {
    confirmDeletion({
      title: t('tasks.delete.title'),
      message: t('tasks.delete.message'),
      deletion: deleteTask(task),
      onConfirm: navigation.goBack,
    });
  }

  function showCreatorMenu(task: Task): void {
    showActions({
      actions: [
        {
          label: t('tasks.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('TaskForm', { task }),
        },
        task.status === 'open' && {
          label: t('tasks.cancel.action'),
          icon: 'close-circle-outline',
          onPress: () => confirmCancellation(task),
        },
        {
          label: t('tasks.delete.action'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => requestDeletion(task),
        },
      ],
    });
  }

  return { changeStatus, showCreatorMenu };
}
