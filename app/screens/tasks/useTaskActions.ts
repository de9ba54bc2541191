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
  const { runAction, showActions, showToast, requestConfirmation } = useFeedback();
  const user = useCurrentUser();

  function changeStatus(task: Task, status: TaskStatus): void {
    runAction(
      () => dispatch(setTaskStatus(task, status, user)),
      t(`tasks.statusChanged.${status}`),
    );
  }

  function confirmAction(action: 'cancel' | 'delete'): Promise<boolean> {
    return requestConfirmation({
      icon: action === 'cancel' ? 'close-circle' : 'trash',
      title: t(`tasks.${action}.title`),
      message: t(`tasks.${action}.message`),
      confirmLabel: t(`tasks.${action}.action`),
      isDestructive: true,
    });
  }

  async function confirmCancellation(task: Task): Promise<void> {
    if (await confirmAction('cancel')) changeStatus(task, 'cancelled');
  }

  async function confirmDeletion(task: Task): Promise<void> {
    if (!(await confirmAction('delete'))) return;
    await dispatch(deleteTask(task));
    showToast(t('common.deleted'));
    navigation.goBack();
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
          onPress: () => confirmDeletion(task),
        },
      ],
    });
  }

  return { changeStatus, showCreatorMenu };
}
