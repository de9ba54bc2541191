import type { ReactElement } from 'react';
import { array, object } from 'yup';
import { AttachmentField } from '@/app/components/media/AttachmentField';
import { MemberField } from '@/app/components/members/MemberField';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { DateField } from '@/src/components/form/DateField';
import { FormScreen } from '@/src/components/form/FormScreen';
import { SelectField } from '@/src/components/form/SelectField';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { MAX_TASK_TITLE_LENGTH } from '@/src/features/tasks/taskRules';
import { createTask, editTask, type TaskValues } from '@/src/features/tasks/taskWrites';
import { useTranslation } from '@/src/i18n';
import type { Task } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

const MAX_DESCRIPTION_LENGTH = 100_000;
const MAX_ASSIGNEE_COUNT = 200;
const MAX_ATTACHMENT_COUNT = 9;
const COMPLETION_MODES = ['any', 'all'] as const;
const EMPTY_VALUES: TaskValues = {
  title: '',
  description: '',
  assignees: [],
  completionMode: 'any',
  dueAt: null,
  attachments: [],
};

function toTaskValues(task: Task): TaskValues {
  const { title, description, completionMode, dueAt, attachments } = task;
  const assignees = task.assignees.map(({ user }) => user);
  return { title, description, completionMode, dueAt, attachments, assignees };
}

export function TaskFormScreen({
  navigation,
  route,
}: RootStackScreenProps<'TaskForm'>): ReactElement {
  const { task, initialValues } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const org = useCurrentOrg();
  const user = useCurrentUser();
  const form = useForm<TaskValues>({
    initialValues: task ? toTaskValues(task) : { ...EMPTY_VALUES, ...initialValues },
    validationSchema: object({
      title: createTextSchema(t, MAX_TASK_TITLE_LENGTH).required(t('tasks.form.titleRequired')),
      description: createTextSchema(t, MAX_DESCRIPTION_LENGTH),
      assignees: array()
        .min(1, t('tasks.form.assigneesRequired'))
        .max(MAX_ASSIGNEE_COUNT, t('tasks.form.tooManyAssignees', { max: MAX_ASSIGNEE_COUNT })),
    }),
    async onSubmit(typedValues) {
      const values = {
        ...typedValues,
        title: typedValues.title.trim(),
        description: typedValues.description.trim(),
      };
      const outcome = await dispatch(
        task ? editTask(task, values) : createTask(org.id, user, values),
      );
      const isDelegated = !task && values.assignees.every(({ id }) => id !== user.id);
      showToast(
        t(isDelegated && outcome === 'sent' ? 'tasks.form.assigned' : `common.saved.${outcome}`),
      );
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      form={form}
      submitLabel={t(task ? 'common.save' : 'tasks.form.create')}
    >
      <TextField
        name="title"
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.titlePlaceholder')}
      />
      <MemberField name="assignees" label={t('tasks.assignees')} />
      {form.values.assignees.length > 1 && (
        <SelectField
          name="completionMode"
          icon="checkmark-done-outline"
          label={t('tasks.completionMode.label')}
          options={COMPLETION_MODES.map((value) => ({
            value,
            label: t(`tasks.completionMode.${value}`),
          }))}
        />
      )}
      <DateField
        isOptional
        name="dueAt"
        mode="datetime"
        label={t('tasks.due')}
        placeholder={t('tasks.groups.noDate')}
      />
      <TextField
        multiline
        name="description"
        label={t('tasks.form.description')}
        placeholder={t('affairs.optional')}
      />
      <AttachmentField
        name="attachments"
        label={t('tasks.form.attachments')}
        maxCount={MAX_ATTACHMENT_COUNT}
      />
    </FormScreen>
  );
}
