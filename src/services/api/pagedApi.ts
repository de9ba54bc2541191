import { buildRequest, getEndpointOptions, getEndpointTags } from './endpoints';
import { api } from './generated';

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

/** The generator emits no infinite queries, so this one wraps any generated list endpoint. */
export const { useListPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page, { endpointName: string; args: object }, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ queryArg: { endpointName, args }, pageParam }) => ({
        ...buildRequest(endpointName, { ...args, cursor: pageParam || undefined }),
        ...getEndpointOptions(endpointName),
      }),
      providesTags: (_result, _error, { endpointName }) => getEndpointTags(endpointName),
    }),
  }),
});
