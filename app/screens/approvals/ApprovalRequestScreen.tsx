import { useState, type ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { SectionTitle } from '@/src/components/Card';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { isAccessError } from '@/src/components/states/ErrorState';
import { Notice } from '@/src/components/states/Notice';
import { QueryView } from '@/src/components/states/QueryView';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import {
  useGetApprovalRequestQuery,
  useWithdrawApprovalRequestMutation,
  type ApprovalRequest,
} from '@/src/services/api/generated';
import { DecisionBar } from './components/DecisionBar';
import { ReassignmentSheet } from './components/ReassignmentSheet';
import { RequestCard } from './components/RequestCard';
import { RequestTimeline } from './components/RequestTimeline';
import { RevocationBar } from './components/RevocationBar';

export function ApprovalRequestScreen({
  navigation,
  route,
}: RootStackScreenProps<'ApprovalRequest'>): ReactElement {
  const { t } = useTranslation();
  const { showActions } = useFeedback();
  const { confirmAction } = useWriteActions();
  const requestKey = { orgId: useCurrentOrg().id, requestId: route.params.requestId };
  const query = useGetApprovalRequestQuery(requestKey);
  const [withdrawRequest] = useWithdrawApprovalRequestMutation();
  const [isReassigning, setIsReassigning] = useState(false);
  const visibleRequest = isAccessError(query.error) ? undefined : query.data;
  const { canWithdraw = false, canReassign = false } = visibleRequest ?? {};

  function confirmWithdrawal(): void {
    confirmAction(
      {
        icon: 'arrow-undo',
        title: t('approvals.withdraw.title'),
        message: t('approvals.withdraw.message'),
        confirmLabel: t('approvals.withdraw.action'),
        isDestructive: true,
        successText: t('approvals.withdraw.done'),
      },
      () => withdrawRequest(requestKey).unwrap(),
    );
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
    if (request.canRevoke) return <RevocationBar request={request} />;
    if (request.canPay) {
      return (
        <Button
          icon="wallet-outline"
          label={t('approvals.pay', { name: request.requester.displayName })}
          onPress={() => navigation.navigate('Pay', { request })}
        />
      );
    }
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
            {request.templateKind === 'leave' &&
              request.state === 'approved' &&
              !request.canRevoke && (
                <Notice
                  tone="info"
                  icon="information-circle-outline"
                  text={t('approvals.revoke.hint')}
                />
              )}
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
