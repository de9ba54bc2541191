import type { ReactElement } from 'react';
import { array, object } from 'yup';
import { MemberField } from '@/app/components/members/MemberField';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { Introduction } from '@/src/components/Introduction';
import { createGroup } from '@/src/features/chat/conversationWrites';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { UserSummary } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function NewGroupScreen({ navigation }: RootStackScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const org = useCurrentOrg();
  const user = useCurrentUser();
  const form = useForm<{ title: string; members: UserSummary[] }>({
    initialValues: { title: '', members: [] },
    validationSchema: object({
      title: createTextSchema(t).required(t('chat.group.nameRequired')),
      members: array().min(1, t('chat.group.membersRequired')),
    }),
    async onSubmit({ title, members }) {
      const conversationId = await dispatch(createGroup(org.id, title.trim(), members));
      navigation.replace('Chat', { conversationId });
    },
  });

  return (
    <FormScreen title={t('chat.newGroup')} form={form} submitLabel={t('chat.group.create')}>
      <Introduction icon="people" title={t('chat.group.heading')} hint={t('chat.group.hint')} />
      <TextField
        name="title"
        label={t('chat.group.name')}
        placeholder={t('chat.group.namePlaceholder')}
      />
      <MemberField name="members" label={t('members.title')} excludedIds={[user.id]} />
    </FormScreen>
  );
}
