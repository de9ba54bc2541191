import { api } from '@/src/services/api/generated';

// A kept result could show a record that has since been recalled, deleted or made private.
const UNCACHED = { extraOptions: { isCacheDisabled: true }, keepUnusedDataFor: 0 };

export const searchApi = api.enhanceEndpoints({
  endpoints: { searchOrg: UNCACHED, searchRecords: UNCACHED },
});
