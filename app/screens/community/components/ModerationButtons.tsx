import type { ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { Button } from '@/src/components/Button';
import { IconButton } from '@/src/components/IconButton';
import { Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import {
  deleteCommunityPost,
  getPostStatus,
  setPostHidden,
} from '@/src/features/community/communityPosts';
import { useTranslation } from '@/src/i18n';
import type { CommunityPost } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

interface ModerationButtonsProps {
  post: CommunityPost;
  /** Runs once deletion is confirmed, before the post disappears. */
  onDelete?: () => void;
}

export function ModerationButtons({ post, onDelete }: ModerationButtonsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, showToast } = useFeedback();
  const { confirmDeletion } = useWriteActions();
  const status = getPostStatus(post);

  function saveHidden(hidden: boolean): void {
    runAction(async () => {
      const outcome = await dispatch(setPostHidden(post, hidden));
      const resultKey = hidden ? 'community.results.hidden' : 'community.results.visible';
      showToast(t(outcome === 'sent' ? resultKey : 'common.saved.queued'));
    });
  }

  function confirmPostDeletion(): void {
    confirmDeletion({
      title: t('community.deletion.title'),
      message: t('community.deletion.message'),
      deletion: deleteCommunityPost(post),
      onConfirm: onDelete,
    });
  }

  return (
    <Row>
      <Row isFlexible canWrap>
        {status === 'unreviewed' && (
          <Button
            isCompact
            icon="checkmark"
            label={t('community.actions.approve')}
            onPress={() => saveHidden(false)}
          />
        )}
        {status === 'hidden' ? (
          <Button
            isCompact
            variant="tinted"
            icon="eye-outline"
            label={t('community.actions.restore')}
            onPress={() => saveHidden(false)}
          />
        ) : (
          <Button
            isCompact
            variant="neutral"
            icon="eye-off-outline"
            label={t('community.actions.hide')}
            onPress={() => saveHidden(true)}
          />
        )}
      </Row>
      <IconButton
        icon="trash-outline"
        size={20}
        label={t('community.actions.delete')}
        onPress={confirmPostDeletion}
      />
    </Row>
  );
}
