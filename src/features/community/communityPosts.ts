import { useCallback } from 'react';
import { usePagedQuery, type ListQuery, type QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetCommunityPostQuery,
  type CommunityPost,
  type ListCommunityPostsApiArg,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { usePendingList, usePendingRecord } from '../outbox/usePendingChanges';

const RESOURCE = 'community-posts';

export type PostFilter = NonNullable<ListCommunityPostsApiArg['status']>;

export function getPostStatus(post: CommunityPost): Exclude<PostFilter, 'all'> {
  if (post.awaitsReview) return 'unreviewed';
  return post.hidden ? 'hidden' : 'visible';
}

export function useCommunityPosts(status: PostFilter): ListQuery<PendingRecord<CommunityPost>> {
  const query = usePagedQuery(api.endpoints.listCommunityPosts, {
    orgId: useCurrentOrg().id,
    status,
  });
  const filterPosts = useCallback(
    (posts: CommunityPost[]) =>
      posts.filter((post) => status === 'all' || getPostStatus(post) === status),
    [status],
  );
  return usePendingList(RESOURCE, query, filterPosts);
}

export function useCommunityPost(postId: string): QueryState<PendingRecord<CommunityPost>> {
  const query = useGetCommunityPostQuery({ orgId: useCurrentOrg().id, communityPostId: postId });
  return usePendingRecord(RESOURCE, postId, query);
}

export function setPostHidden(
  { id, orgId, text }: CommunityPost,
  hidden: boolean,
): AppThunk<Promise<WriteOutcome>> {
  const fields = { hidden, awaitsReview: false };
  return submitWrite(
    api.endpoints.updateCommunityPost,
    { orgId, communityPostId: id, body: { hidden } },
    {
      summary: { titleKey: 'community.post', text },
      change: { resource: RESOURCE, recordId: id, type: 'update', fields },
    },
  );
}

export function deleteCommunityPost({
  id,
  orgId,
  text,
}: CommunityPost): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteCommunityPost,
    { orgId, communityPostId: id },
    {
      summary: { titleKey: 'community.actions.delete', text },
      change: { resource: RESOURCE, recordId: id, type: 'delete' },
    },
  );
}
