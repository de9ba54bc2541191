import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { CommentSheet } from '@/app/screens/affairs/components/CommentSheet';
import { Button } from '@/src/components/Button';
import { Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useTranslation } from '@/src/i18n';
import {
  useDecideApprovalRequestMutation,
  type ApprovalRequest,
} from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';

function DecisionButton({
  request,
  action,
}: {
  request: ApprovalRequest;
  action: 'approve' | 'reject';
}): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isOffline = useAppSelector(selectIsOffline);
  const [decideRequest] = useDecideApprovalRequestMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`approvals.${action}.action`);
  const isRejection = action === 'reject';

  async function submitDecision(comment: string): Promise<void> {
    const body = { action, comment, expectedStep: request.step };
    await decideRequest({ orgId: request.orgId, requestId: request.id, body }).unwrap();
    showToast(t(`approvals.${action}.done`));
  }

  return (
    <>
      <Button
        isFlexible
        label={label}
        variant={isRejection ? 'dangerTinted' : 'primary'}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      <CommentSheet
        isOptional
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(`approvals.${action}.title`)}
        submitButton={{ label, variant: isRejection ? 'danger' : 'primary' }}
        onSubmit={submitDecision}
      />
    </>
  );
}

export function DecisionBar({ request }: { request: ApprovalRequest }): ReactElement {
  return (
    <>
      <ConnectionNotice />
      <Row gap="md">
        <DecisionButton request={request} action="reject" />
        <DecisionButton request={request} action="approve" />
      </Row>
    </>
  );
}
