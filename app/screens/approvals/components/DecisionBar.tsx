import type { ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { Row } from '@/src/components/Layout';
import {
  useDecideApprovalRequestMutation,
  type ApprovalRequest,
} from '@/src/services/api/generated';
import { DecisionButton } from './DecisionButton';

export function DecisionBar({ request }: { request: ApprovalRequest }): ReactElement {
  const [decideRequest] = useDecideApprovalRequestMutation();
  const { id: requestId, orgId, step: expectedStep } = request;

  function sendDecision(action: 'approve' | 'reject', comment: string): Promise<unknown> {
    return decideRequest({ orgId, requestId, body: { action, comment, expectedStep } }).unwrap();
  }

  return (
    <>
      <ConnectionNotice />
      <Row gap="md">
        <DecisionButton
          action="reject"
          sendRequest={(comment) => sendDecision('reject', comment)}
        />
        <DecisionButton
          action="approve"
          sendRequest={(comment) => sendDecision('approve', comment)}
        />
      </Row>
    </>
  );
}
