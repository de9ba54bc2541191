import { MAX_PAGE_SIZE } from '@/src/constants/limits';
import { addTagTypes, api } from '@/src/services/api/generated';
import type { SessionProcess } from '@/src/store/types';
import { refreshTags } from '../connection/invalidation';
import { orgAccessLost } from './orgsSlice';

export const ORG_LIST_ARGS = { limit: MAX_PAGE_SIZE };

/** Drops the cached data of each org that leaves the user's list or in which their role changes. */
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

      const changedOrgs = previousOrgs.filter(({ id, role }) =>
        payload.items.some((org) => org.id === id && org.role !== role),
      );
      for (const { id } of changedOrgs) {
        await services.responseCache.remove((url) => url.includes(id));
        await dispatch(refreshTags(addTagTypes));
      }
    },
  });
};
