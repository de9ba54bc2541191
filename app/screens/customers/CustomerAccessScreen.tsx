import type { ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { MemberField } from '@/app/components/members/MemberField';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { FormScreen } from '@/src/components/form/FormScreen';
import { SwitchField } from '@/src/components/form/SwitchField';
import { useForm } from '@/src/components/form/useForm';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { ErrorState } from '@/src/components/states/ErrorState';
import { DetailSkeleton } from '@/src/components/states/Skeleton';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import {
  useGetCustomerBookAccessQuery,
  useSetCustomerBookAccessMutation,
  type CustomerBookAccess,
} from '@/src/services/api/generated';

function AccessForm({ access }: { access: CustomerBookAccess }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { id: orgId } = useCurrentOrg();
  const [setAccess] = useSetCustomerBookAccessMutation();
  const form = useForm({
    initialValues: access,
    async onSubmit({ isLimited, members }) {
      await setAccess({
        orgId,
        body: { isLimited, memberIds: members.map(({ id }) => id) },
      }).unwrap();
      showToast(t('common.saved.sent'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('customers.access.title')} form={form} submitLabel={t('common.save')}>
      <ConnectionNotice />
      <SwitchField
        name="isLimited"
        label={t('customers.access.limited')}
        hint={t('customers.access.limitedHint')}
      />
      {form.values.isLimited && (
        <MemberField
          name="members"
          label={t('customers.access.members')}
          hint={t('customers.access.membersHint')}
        />
      )}
    </FormScreen>
  );
}

export function CustomerAccessScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    data: access,
    error,
    refetch,
  } = useGetCustomerBookAccessQuery({ orgId: useCurrentOrg().id });
  // The key resets the form when the server's settings differ from the cached ones shown first.
  if (access) return <AccessForm key={JSON.stringify(access)} access={access} />;

  return (
    <Screen title={t('customers.access.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <DetailSkeleton />}
    </Screen>
  );
}
