import type { AppFeature } from '@/app/appFeature';
import { splitTaskText } from '@/src/features/tasks/taskRules';
import type { TaskValues } from '@/src/features/tasks/taskWrites';
import type { Task } from '@/src/services/api/generated';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskScreen } from './TaskScreen';

export type TasksParamList = {
  Task: { taskId: string; listedTask?: Task };
  /** Edits `task`, or else creates a task that starts from `initialValues`. */
  TaskForm: { task?: Task; initialValues?: Partial<TaskValues> } | undefined;
};

export const tasksFeature: AppFeature = {
  screens: {
    Task: { component: TaskScreen, path: 'tasks/:taskId' },
    TaskForm: { component: TaskFormScreen },
  },
  quickActions: [
    {
      order: 30,
      labelKey: 'tasks.assign',
      icon: 'checkbox',
      color: 'green',
      onPress: (navigation) => navigation.navigate('TaskForm'),
    },
  ],
  messageActions: [
    {
      labelKey: 'tasks.fromMessage',
      icon: 'checkbox-outline',
      isAvailable: ({ text, attachment }) => text !== '' || attachment !== null,
      onPress: (navigation, { text, attachment }) =>
        navigation.navigate('TaskForm', {
          initialValues: { ...splitTaskText(text), attachments: attachment ? [attachment] : [] },
        }),
    },
  ],
};
