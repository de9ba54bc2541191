import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { MemberField } from '@/app/components/members/MemberField';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { useForm } from '@/src/components/form/useForm';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { EmptyState } from '@/src/components/states/EmptyState';
import { Notice } from '@/src/components/states/Notice';
import { QueryView } from '@/src/components/states/QueryView';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import {
  useListMemberHoldingsQuery,
  useRemoveMemberMutation,
  type UserSummary,
} from '@/src/services/api/generated';
import { HoldingList } from './components/HoldingList';

export function OffboardingScreen({
  route,
  navigation,
}: RootStackScreenProps<'Offboarding'>): ReactElement {
  const { id: userId, displayName: name } = route.params.person;
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const { id: orgId } = useCurrentOrg();
  const query = useListMemberHoldingsQuery({ orgId, userId }, { refetchOnMountOrArgChange: true });
  const [removeMember] = useRemoveMemberMutation();
  const form = useForm<{ successors: UserSummary[] }>({
    initialValues: { successors: [] },
    async onSubmit({ successors }) {
      const isConfirmed = await requestConfirmation({
        icon: 'person-remove',
        title: t('members.remove.title', { name }),
        message: t('members.remove.message'),
        confirmLabel: t('members.remove.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;

      await removeMember({ orgId, userId, successorId: successors[0]?.id }).unwrap();
      showToast(t('members.remove.done', { name }));
      navigation.goBack();
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('offboarding.title')}
        subtitle={name}
        footer={
          <>
            {form.submitError && <Notice tone="danger" text={form.submitError} />}
            <Button
              variant="danger"
              label={t('members.remove.action')}
              isDisabled={!query.data}
              isLoading={form.isSubmitting}
              onPress={form.submitOnce}
            />
          </>
        }
      >
        <QueryView query={query}>
          {({ holdings }) =>
            holdings.length === 0 ? (
              <EmptyState
                icon="checkmark-circle"
                tone="success"
                title={t('offboarding.empty.title')}
                hint={t('offboarding.empty.hint', { name })}
              />
            ) : (
              <ScrollContent>
                <MemberField
                  isSingle
                  isOptional
                  name="successors"
                  label={t('offboarding.successor')}
                  hint={t('offboarding.successorHint')}
                  excludedIds={[userId]}
                />
                <HoldingList holdings={holdings} />
              </ScrollContent>
            )
          }
        </QueryView>
      </Screen>
    </FormikProvider>
  );
}
