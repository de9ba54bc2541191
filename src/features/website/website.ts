import type { QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetWebsiteQuery,
  type Website,
  type WebsiteSection,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { isAdmin, useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { usePendingRecord } from '../outbox/usePendingChanges';

type WebsiteChanges = Partial<Omit<Website, 'id' | 'orgId' | 'url' | 'updatedAt'>>;

/** The current org's website with unsent changes applied. It has no data unless the user is an admin. */
export function useWebsite(): QueryState<PendingRecord<Website>> {
  const org = useCurrentOrg();
  const { currentData, error, refetch } = useGetWebsiteQuery(
    { orgId: org.id },
    { skip: !isAdmin(org) },
  );
  return usePendingRecord('website', org.id, { data: currentData, error, refetch });
}

export function updateWebsite(
  website: Website,
  changes: WebsiteChanges,
): AppThunk<Promise<WriteOutcome>> {
  const { id, orgId, title, intro, sections } = { ...website, ...changes };
  // Unsent saves merge and keep only the last summary, so it holds all of the site's text.
  const text = [
    title,
    intro,
    ...sections.flatMap(({ heading, bodyMarkdown }) => [heading, bodyMarkdown]),
  ]
    .filter(Boolean)
    .join('\n\n');

  return submitWrite(
    api.endpoints.updateWebsite,
    { orgId, body: changes },
    {
      summary: { titleKey: 'website.title', text },
      change: { resource: 'website', recordId: id, type: 'update', fields: changes },
    },
  );
}

/** Replaces the section with the same id, or else appends `section`. */
export function saveSection(
  website: Website,
  section: WebsiteSection,
): AppThunk<Promise<WriteOutcome>> {
  const sections = website.sections.map((other) => (other.id === section.id ? section : other));
  return updateWebsite(website, {
    sections: sections.includes(section) ? sections : [...sections, section],
  });
}
