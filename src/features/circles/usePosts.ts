import { useCallback, useState } from 'react';
import { usePagedQuery, type ListQuery, type QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetCirclePostQuery,
  type CircleComment,
  type CirclePost,
} from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import { applyPendingChanges, type PendingRecord } from '../outbox/pendingChanges';
import type { OutboxEntry } from '../outbox/types';
import { useLastCreatedId } from '../outbox/useLastCreatedId';
import {
  useIsCreateUnsent,
  useOutboxEntries,
  usePendingList,
  usePendingRecord,
} from '../outbox/usePendingChanges';
import { useCurrentUser } from '../profile/profile';

interface PostFeed {
  query: ListQuery<PendingRecord<CirclePost>>;
  /** Others' posts that arrived after the feed was shown. They wait for `showNewPosts`. */
  newPostCount: number;
  showNewPosts: () => void;
  /** Changes whenever the list must return to the top. */
  listKey: string;
}

function applyPendingComments(post: CirclePost, entries: OutboxEntry[]): CirclePost {
  const postEntries = entries.filter((entry) => entry.orderingKey === post.id);
  if (postEntries.length === 0) return post;

  const recentComments = applyPendingChanges(post.recentComments, postEntries, 'circle-comments');
  const commentCount = post.commentCount + recentComments.length - post.recentComments.length;
  return { ...post, recentComments, commentCount };
}

export function usePostFeed(): PostFeed {
  const { id: orgId } = useCurrentOrg();
  const user = useCurrentUser();
  const storedQuery = usePagedQuery(api.endpoints.listCirclePosts, { orgId });
  const commentEntries = useOutboxEntries('circle-comments');
  const lastCreatedId = useLastCreatedId('circle-posts');
  const arrangePosts = useCallback(
    (posts: CirclePost[]) =>
      posts
        .map((post) => applyPendingComments(post, commentEntries))
        .sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
    [commentEntries],
  );
  const query = usePendingList('circle-posts', storedQuery, arrangePosts);

  // The `createdAt` of the newest post shown. Null takes it from the loaded posts again.
  const [shownUntil, setShownUntil] = useState<string | null>(null);
  const newestPost = storedQuery.data?.[0];
  if (shownUntil === null && newestPost) setShownUntil(newestPost.createdAt);
  const shownPosts = query.data?.filter(
    (post) => shownUntil === null || post.createdAt <= shownUntil || post.authorId === user.id,
  );

  function showNewPosts(): void {
    setShownUntil(null);
  }

  return {
    query: { ...query, data: shownPosts, refetch: () => query.refetch().then(showNewPosts) },
    newPostCount: (query.data?.length ?? 0) - (shownPosts?.length ?? 0),
    showNewPosts,
    listKey: `${shownUntil}/${lastCreatedId}`,
  };
}

/** Falls back on the feed's copy, so that a post opens offline without having been opened before. */
export function usePost(postId: string): QueryState<PendingRecord<CirclePost>> {
  const { id: orgId } = useCurrentOrg();
  const isUnsent = useIsCreateUnsent('circle-posts', postId);
  const query = useGetCirclePostQuery({ orgId, postId }, { skip: isUnsent });
  const feed = usePagedQuery(api.endpoints.listCirclePosts, { orgId });
  const data = query.data ?? feed.data?.find((post) => post.id === postId);
  return usePendingRecord('circle-posts', postId, { ...query, data });
}

/** Shows the post's `recentComments` until the whole list has loaded. */
export function useComments({
  id: postId,
  orgId,
  recentComments,
}: CirclePost): ListQuery<PendingRecord<CircleComment>> {
  const isUnsent = useIsCreateUnsent('circle-posts', postId);
  const query = usePagedQuery(
    api.endpoints.listCircleComments,
    { orgId, postId },
    { skip: isUnsent },
  );
  const filterComments = useCallback(
    (comments: CircleComment[]) => comments.filter((comment) => comment.postId === postId),
    [postId],
  );
  return usePendingList(
    'circle-comments',
    {
      ...query,
      data: query.data ?? recentComments,
      // RTK Query throws when a skipped query is refetched.
      refetch: async () => !isUnsent && query.refetch(),
    },
    filterComments,
  );
}
