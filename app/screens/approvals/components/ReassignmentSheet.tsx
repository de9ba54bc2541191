import type { ReactElement } from 'react';
import { MemberPickerSheet } from '@/app/components/members/MemberPickerSheet';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { useTranslation } from '@/src/i18n';
import {
  useReassignApprovalRequestMutation,
  type ApprovalRequest,
  type UserSummary,
} from '@/src/services/api/generated';

export function ReassignmentSheet({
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
