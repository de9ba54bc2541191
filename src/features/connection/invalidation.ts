import { isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import type { ResponseMeta } from '@/src/services/api/baseQuery';
import { isApiTag, type ApiTag } from '@/src/services/api/endpoints';
import { addTagTypes, api } from '@/src/services/api/generated';
import type { AppThunk, SessionProcess } from '@/src/store/types';
import { createCoalescedCall } from '@/src/utils/timers';
import { resyncRequested } from './connectionSlice';

const COALESCING_DELAY_MS = 200;

interface FulfilledQueryAction extends UnknownAction {
  meta: { arg: { endpointName: string; originalArgs: unknown }; baseQueryMeta?: ResponseMeta };
}

type UntypedEndpoints = Record<
  string,
  { initiate(args: unknown, options: object): AppThunk<unknown> }
>;

function waitForRunningQueries(): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
}

/** Refetches the queries that provide `tags` and resolves when they have their new data. */
export function refreshTags(tags: readonly ApiTag[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // RTK Query does not restart a running query, whose response may predate the change.
    await dispatch(waitForRunningQueries());
    dispatch(api.util.invalidateTags([...tags]));
    await dispatch(waitForRunningQueries());
  };
}

export const startLiveInvalidation: SessionProcess = ({
  dispatch,
  startListening,
  services,
  addCleanup,
}) => {
  const changedTags = new Set<ApiTag>();
  const invalidation = createCoalescedCall(() => {
    void dispatch(refreshTags([...changedTags]));
    changedTags.clear();
  }, COALESCING_DELAY_MS);

  addCleanup(invalidation.cancel);
  addCleanup(
    services.realtime.subscribe('resource:changed', ({ resource }) => {
      if (!isApiTag(resource)) return;
      changedTags.add(resource);
      invalidation.schedule();
    }),
  );
  startListening({
    actionCreator: resyncRequested,
    effect: () => dispatch(refreshTags(addTagTypes)),
  });
};

function isCachedResponse(action: UnknownAction): action is FulfilledQueryAction {
  const { meta } = action as Partial<FulfilledQueryAction>;
  return isFulfilled(action) && meta?.baseQueryMeta?.needsRevalidation === true;
}

/** Sends the request of each query that the base query has answered from the response cache. */
export const startCacheRevalidation: SessionProcess = ({ dispatch, startListening }) => {
  const endpoints: UntypedEndpoints = api.endpoints;
  startListening({
    predicate: isCachedResponse,
    effect({ meta }) {
      const options = { forceRefetch: true, subscribe: false };
      const refetchThunk = endpoints[meta.arg.endpointName]?.initiate(
        meta.arg.originalArgs,
        options,
      );
      if (refetchThunk) dispatch(refetchThunk);
    },
  });
};
