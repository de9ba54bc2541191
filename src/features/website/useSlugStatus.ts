import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { api, useGetSlugAvailabilityQuery } from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import { SLUG_PATTERN } from './websiteRules';

api.enhanceEndpoints({
  endpoints: {
    getSlugAvailability: { keepUnusedDataFor: 0, extraOptions: { isCacheDisabled: true } },
  },
});

type SlugStatus = 'unchanged' | 'invalid' | 'checking' | 'unchecked' | 'available' | 'taken';

/** Checks `slug` once typing pauses. It is `unchecked` when the server cannot be reached. */
export function useSlugStatus(slug: string, initialSlug: string): SlugStatus {
  const { id: orgId } = useCurrentOrg();
  const debouncedSlug = useDebouncedValue(slug);
  const isValid = SLUG_PATTERN.test(debouncedSlug);
  const { currentData, error } = useGetSlugAvailabilityQuery(
    { orgId, slug: debouncedSlug },
    { skip: !isValid || debouncedSlug === initialSlug },
  );

  if (slug === initialSlug) return 'unchanged';
  if (slug !== debouncedSlug) return 'checking';
  if (!isValid) return 'invalid';
  if (!currentData) return error ? 'unchecked' : 'checking';
  return currentData.isAvailable ? 'available' : 'taken';
}
