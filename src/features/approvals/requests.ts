import { api, useGetApprovalCountsQuery, type ApprovalRequest } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { useCurrentOrg } from '../orgs/currentOrg';
import { uploadStagedFile } from '../outbox/uploads';

export function useWaitingCount(): number {
  const { id: orgId } = useCurrentOrg();
  return useGetApprovalCountsQuery({ orgId }).currentData?.waitingCount ?? 0;
}

/** Returns undefined unless the request has exactly one money value. */
export function findRequestedCents({ fields, values }: ApprovalRequest): number | undefined {
  const amounts = fields
    .filter(({ type }) => type === 'money')
    .map(({ key }) => values[key])
    .filter((value) => typeof value === 'number');
  return amounts.length === 1 ? amounts[0] : undefined;
}

/** Uploads the files in `values`, then submits. Needs a connection. */
export function submitApprovalRequest({
  orgId,
  ...body
}: Pick<ApprovalRequest, 'id' | 'orgId' | 'templateId' | 'values'>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { signal }) => {
    const attachments = Object.values(body.values).flatMap((value) =>
      Array.isArray(value) ? value : [],
    );
    for (const attachment of attachments) {
      await dispatch(uploadStagedFile(attachment, orgId, signal));
    }

    await dispatch(
      api.endpoints.submitApprovalRequest.initiate({ orgId, body }, { track: false }),
    ).unwrap();
  };
}
