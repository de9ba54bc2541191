import { api, type CircleComment } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { selectCurrentUser, toUserSummary } from '../profile/profile';

export const MAX_COMMENT_LENGTH = 500;

export function createComment(
  orgId: string,
  postId: string,
  text: string,
): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, getState) => {
    const id = generateId();
    const author = toUserSummary(selectCurrentUser(getState()));
    const comment: CircleComment = {
      id,
      postId,
      text,
      authorId: author.id,
      author,
      createdAt: new Date().toISOString(),
      canEdit: true,
      canDelete: true,
    };

    return dispatch(
      submitWrite(
        api.endpoints.createCircleComment,
        { orgId, postId, body: { id, text } },
        {
          orderingKey: postId,
          summary: { titleKey: 'circles.comment.action', text },
          change: { resource: 'circle-comments', recordId: id, type: 'create', fields: comment },
        },
      ),
    );
  };
}

export function updateComment(
  orgId: string,
  { id: commentId, postId }: CircleComment,
  text: string,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.updateCircleComment,
    { orgId, postId, commentId, body: { text } },
    {
      orderingKey: postId,
      summary: { titleKey: 'circles.comment.edit', text },
      change: {
        resource: 'circle-comments',
        recordId: commentId,
        type: 'update',
        fields: { text },
      },
    },
  );
}

export function deleteComment(
  orgId: string,
  { id: commentId, postId, text }: CircleComment,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteCircleComment,
    { orgId, postId, commentId },
    {
      orderingKey: postId,
      summary: { titleKey: 'circles.comment.delete', text },
      change: { resource: 'circle-comments', recordId: commentId, type: 'delete' },
    },
  );
}
