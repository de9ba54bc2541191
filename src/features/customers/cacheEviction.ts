import { api } from '@/src/services/api/generated';
import type { SessionProcess } from '@/src/store/types';

/** Removes the cached customers, notes and tags of a book from which the user is excluded. */
export const startCustomerCacheEviction: SessionProcess = ({ startListening, services }) => {
  startListening({
    matcher: api.endpoints.getCustomerBook.matchFulfilled,
    async effect({ payload, meta }) {
      if (payload.scope !== 'none') return;

      const { orgId } = meta.arg.originalArgs;
      const paths = [`/orgs/${orgId}/customers`, `/orgs/${orgId}/customer-tags`];
      await services.responseCache.remove((url) => paths.some((path) => url.includes(path)));
    },
  });
};
