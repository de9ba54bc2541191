import type { TranslationKey } from '@/src/i18n';
import { api, type CirclePost } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import type { NewOutboxEntry } from '../outbox/types';
import { selectCurrentUser, toUserSummary } from '../profile/profile';

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_IMAGE_COUNT = 9;

type PostContent = Pick<CirclePost, 'text' | 'imageUrls'>;

function describeUpdate(
  post: CirclePost,
  titleKey: TranslationKey,
  fields: Partial<CirclePost>,
): Pick<NewOutboxEntry, 'summary' | 'change'> {
  return {
    summary: { titleKey, text: fields.text ?? post.text },
    change: { resource: 'circle-posts', recordId: post.id, type: 'update', fields },
  };
}

export function createPost(orgId: string, content: PostContent): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, getState) => {
    const id = generateId();
    const author = toUserSummary(selectCurrentUser(getState()));
    const post: CirclePost = {
      ...content,
      id,
      orgId,
      authorId: author.id,
      author,
      createdAt: new Date().toISOString(),
      likeIds: [],
      commentCount: 0,
      recentComments: [],
      isReported: false,
      canEdit: true,
      canDelete: true,
    };

    return dispatch(
      submitWrite(
        api.endpoints.createCirclePost,
        { orgId, body: { ...content, id } },
        {
          summary: { titleKey: 'circles.create', text: content.text },
          change: { resource: 'circle-posts', recordId: id, type: 'create', fields: post },
        },
      ),
    );
  };
}

export function updatePost(
  post: CirclePost,
  content: PostContent,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.updateCirclePost,
    { orgId: post.orgId, postId: post.id, body: content },
    describeUpdate(post, 'circles.edit', content),
  );
}

export function deletePost({
  id: postId,
  orgId,
  text,
}: CirclePost): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteCirclePost,
    { orgId, postId },
    {
      summary: { titleKey: 'circles.delete.action', text },
      change: { resource: 'circle-posts', recordId: postId, type: 'delete' },
    },
  );
}

export function setPostLiked(
  post: CirclePost,
  userId: string,
  isLiked: boolean,
): AppThunk<Promise<WriteOutcome>> {
  const otherIds = post.likeIds.filter((id) => id !== userId);
  const likeIds = isLiked ? [...otherIds, userId] : otherIds;
  return submitWrite(
    api.endpoints.setCircleLike,
    { orgId: post.orgId, postId: post.id, body: { isLiked } },
    describeUpdate(post, isLiked ? 'circles.like' : 'circles.unlike', { likeIds }),
  );
}

export function reportPost(post: CirclePost): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.reportCirclePost,
    { orgId: post.orgId, postId: post.id },
    describeUpdate(post, 'circles.report.action', { isReported: true }),
  );
}

export function dismissReports(post: CirclePost): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.dismissCircleReports,
    { orgId: post.orgId, postId: post.id },
    describeUpdate(post, 'circles.report.dismiss', { isReported: false }),
  );
}
