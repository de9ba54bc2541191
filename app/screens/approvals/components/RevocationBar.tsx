import type { ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { Row } from '@/src/components/Layout';
import {
  useRevokeApprovalRequestMutation,
  type ApprovalRequest,
} from '@/src/services/api/generated';
import { DecisionButton } from './DecisionButton';

export function RevocationBar({ request }: { request: ApprovalRequest }): ReactElement {
  const [revokeRequest] = useRevokeApprovalRequestMutation();
  const { id: requestId, orgId } = request;

  return (
    <>
      <ConnectionNotice />
      <Row>
        <DecisionButton
          action="revoke"
          sendRequest={(comment) => revokeRequest({ orgId, requestId, body: { comment } }).unwrap()}
        />
      </Row>
    </>
  );
}
