import { useState, type ReactElement } from 'react';
import { MemberPickerSheet } from '@/app/components/members/MemberPickerSheet';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { SectionTitle } from '@/src/components/Card';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { isAccessError } from '@/src/components/states/ErrorState';
import { QueryView } from '@/src/components/states/QueryView';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import {
  useGetApprovalRequestQuery,
  useReassignApprovalRequestMutation,
  useWithdrawApprovalRequestMutation,
  type ApprovalRequest,
  type UserSummary,
} from '@/src/services/api/generated';
import { DecisionBar } from './components/DecisionBar';
import { RequestCard } from './components/RequestCard';
import { RequestTimeline } from './components/RequestTimeline';

function ReassignmentSheet({
  request,
  ...sheetProps
}: OverlayProps & { request: ApprovalRequest }): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const [reassignRequest] = useReassignApprovalRequestMutation();
  const { id: requestId, orgId, step } = request;

  function reassignStep([approver]: UserSummary[]): void {
    if (!approver) return;
    const body = { approverId: approver.id, expectedStep: step };
    runAction(
      () => reassignRequest({ orgId, requestId, body }).unwrap(),
      t('approvals.reassign.done'),
    );
  }

  return (
    <MemberPickerSheet
      {...sheetProps}
      isSingle
      title={t('approvals.reassign.title')}
      excludedIds={request.approverChain.slice(step, step + 1)}
      onConfirm={reassignStep}
    />
  );
}

export function ApprovalRequestScreen({
  navigation,
  route,
}: RootStackScreenProps<'ApprovalRequest'>): ReactElement {
  const { t } = useTranslation();
  const { showActions, requestConfirmation, runAction } = useFeedback();
  const requestKey = { orgId: useCurrentOrg().id, requestId: route.params.requestId };
  const query = useGetApprovalRequestQuery(requestKey);
  const [withdrawRequest] = useWithdrawApprovalRequestMutation();
  const [isReassigning, setIsReassigning] = useState(false);
  const visibleRequest = isAccessError(query.error) ? undefined : query.data;
  const { canWithdraw = false, canReassign = false } = visibleRequest ?? {};

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'arrow-undo',
      title: t('approvals.withdraw.title'),
      message: t('approvals.withdraw.message'),
      confirmLabel: t('approvals.withdraw.action'),
      isDestructive: true,
    });
    if (isConfirmed)
      runAction(() => withdrawRequest(requestKey).unwrap(), t('approvals.withdraw.done'));
  }

  function showMenu(): void {
    showActions({
      actions: [
        canReassign && {
          label: t('approvals.reassign.action'),
          icon: 'swap-horizontal',
          onPress: () => setIsReassigning(true),
        },
        canWithdraw && {
          label: t('approvals.withdraw.action'),
          icon: 'arrow-undo-outline',
          isDestructive: true,
          onPress: confirmWithdrawal,
        },
      ],
    });
  }

  function renderFooter(request: ApprovalRequest): ReactElement | null {
    // The key closes an open comment sheet when the step changes, so it cannot decide the next one.
    if (request.canDecide) return <DecisionBar key={request.step} request={request} />;
    if (!request.canResubmit) return null;

    const params = { templateId: request.templateId, initialValues: request.values };
    return (
      <Button
        icon="refresh"
        label={t('approvals.resubmit')}
        onPress={() => navigation.replace('ApprovalForm', params)}
      />
    );
  }

  return (
    <Screen
      title={visibleRequest?.templateName ?? t('approvals.title')}
      actions={[
        (canWithdraw || canReassign) && {
          icon: 'ellipsis-horizontal',
          label: t('common.more'),
          onPress: showMenu,
        },
      ]}
      footer={visibleRequest && renderFooter(visibleRequest)}
    >
      <QueryView query={query}>
        {(request) => (
          <ScrollContent onRefresh={query.refetch}>
            <RequestCard request={request} />
            <SectionTitle title={t('approvals.timeline.title')} />
            <RequestTimeline request={request} />
            <ReassignmentSheet
              request={request}
              isVisible={isReassigning}
              onClose={() => setIsReassigning(false)}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
