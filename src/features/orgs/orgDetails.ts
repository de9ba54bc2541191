import { api, type Org } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { applyPendingChanges, type PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { useOutboxEntries } from '../outbox/usePendingChanges';
import { useCurrentOrg } from './currentOrg';

type OrgDetails = Pick<Org, 'name' | 'logoUrl' | 'timeZone' | 'currencyCode' | 'regionCode'>;

/** The current org with unsent changes to its details applied. */
export function usePendingOrg(): PendingRecord<Org> {
  const org = useCurrentOrg();
  return applyPendingChanges([org], useOutboxEntries('orgs'), 'orgs')[0] ?? org;
}

export function updateOrgDetails(org: Org, details: OrgDetails): AppThunk<Promise<WriteOutcome>> {
  const body = pickChangedFields(org, details);
  return submitWrite(
    api.endpoints.updateOrg,
    { orgId: org.id, body },
    {
      summary: { titleKey: 'orgs.setup.details', text: details.name },
      change: { resource: 'orgs', recordId: org.id, type: 'update', fields: body },
    },
  );
}
