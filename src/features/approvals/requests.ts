import { toApiError } from '@/src/services/api/apiError';
import { api, useGetApprovalCountsQuery, type ApprovalRequest } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { useCurrentOrg } from '../orgs/currentOrg';
import { uploadStagedFile } from '../outbox/uploads';

export function useWaitingCount(): number {
  const { id: orgId } = useCurrentOrg();
  return useGetApprovalCountsQuery({ orgId }).currentData?.waitingCount ?? 0;
}

/** Uploads the files in `values`, then submits. Needs a connection. A repeat with one `id` is safe. */
export function submitApprovalRequest({
  orgId,
  ...body
}: Pick<ApprovalRequest, 'id' | 'orgId' | 'templateId' | 'values'>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { signal }) => {
    const attachments = Object.values(body.values).flatMap((value) =>
      Array.isArray(value) ? value : [],
    );
    for (const attachment of attachments)
      await dispatch(uploadStagedFile(attachment, orgId, signal));

    try {
      await dispatch(
        api.endpoints.submitApprovalRequest.initiate({ orgId, body }, { track: false }),
      ).unwrap();
    } catch (error) {
      // `already_exists` means that an earlier attempt was stored but its response was lost.
      if (toApiError(error).code !== 'already_exists') throw error;
    }
  };
}
