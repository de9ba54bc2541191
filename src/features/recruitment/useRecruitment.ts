import { useCallback } from 'react';
import { useAllPages } from '@/src/hooks/useAllPages';
import type { ListQuery, QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetCandidateQuery,
  useGetJobOpeningQuery,
  type Candidate,
  type JobOpening,
} from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { useIsCreateUnsent, usePendingList, usePendingRecord } from '../outbox/usePendingChanges';

export function useJobOpening(openingId: string): QueryState<PendingRecord<JobOpening>> {
  const { id: orgId } = useCurrentOrg();
  return usePendingRecord('job-openings', openingId, useGetJobOpeningQuery({ orgId, openingId }));
}

export function useCandidates(openingId: string): ListQuery<PendingRecord<Candidate>> {
  const { id: orgId } = useCurrentOrg();
  const query = useAllPages(api.endpoints.listCandidates, { orgId, openingId });
  const isOpeningUnsent = useIsCreateUnsent('job-openings', openingId);
  const filterByOpening = useCallback(
    (candidates: Candidate[]) =>
      candidates.filter((candidate) => candidate.openingId === openingId),
    [openingId],
  );
  return usePendingList(
    'candidates',
    isOpeningUnsent ? { ...query, data: query.data ?? [] } : query,
    filterByOpening,
  );
}

/** Falls back on the board's copy, so that a card opens offline too. */
export function useCandidate(
  openingId: string,
  candidateId: string,
): QueryState<PendingRecord<Candidate>> {
  const { id: orgId } = useCurrentOrg();
  const query = usePendingRecord(
    'candidates',
    candidateId,
    useGetCandidateQuery({ orgId, candidateId }),
  );
  const listedCandidate = useCandidates(openingId).data?.find(({ id }) => id === candidateId);
  return { ...query, data: query.data ?? listedCandidate };
}
