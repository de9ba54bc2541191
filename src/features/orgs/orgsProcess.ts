import { MAX_PAGE_SIZE } from '@/src/constants/limits';
import { api } from '@/src/services/api/generated';
import type { SessionProcess } from '@/src/store/types';
import { orgAccessLost } from './orgsSlice';

export const ORG_LIST_ARGS = { limit: MAX_PAGE_SIZE };

/** Drops the cached data of each org that disappears from the user's list. */
export const startOrgCacheEviction: SessionProcess = ({ dispatch, startListening, services }) => {
  startListening({
    matcher: api.endpoints.listOrgs.matchFulfilled,
    async effect({ payload }, { getOriginalState }) {
      const previousOrgs = getOriginalState().orgs.orgs ?? [];
      const lostOrgs = previousOrgs.filter(({ id }) => !payload.items.some((org) => org.id === id));

      for (const { id } of lostOrgs) {
        dispatch(orgAccessLost(id));
        await services.responseCache.remove((url) => url.includes(id));
        await services.device.fileStore.clearCaches();
      }
    },
  });
};
