import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Icon } from '@/src/components/Icon';
import { Column, Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { SIZES, SPACING } from '@/src/constants/theme';
import { setPostLiked } from '@/src/features/circles/postWrites';
import { useIsCreateUnsent } from '@/src/features/outbox/usePendingChanges';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { CirclePost } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function PostActions({
  post,
  onComment,
}: {
  post: CirclePost;
  onComment: () => void;
}): ReactElement {
  const { t, formatNumber } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { runAction } = useFeedback();
  const user = useCurrentUser();
  const isUnsent = useIsCreateUnsent('circle-posts', post.id);
  const likeCount = post.likeIds.length;
  const isLiked = post.likeIds.includes(user.id);
  const likeColor = isLiked ? 'danger' : 'secondaryText';

  return (
    <Row canWrap style={styles.bar}>
      <Touchable
        aria-label={t(isLiked ? 'circles.unlike' : 'circles.like')}
        aria-valuetext={formatNumber(likeCount)}
        onPress={() => runAction(() => dispatch(setPostLiked(post, user.id, !isLiked)))}
        style={styles.action}
      >
        <Icon name={isLiked ? 'heart' : 'heart-outline'} size={22} color={likeColor} />
        {likeCount > 0 && (
          <Typography variant="secondary" color={likeColor}>
            {formatNumber(likeCount)}
          </Typography>
        )}
      </Touchable>
      <Touchable
        aria-label={t('circles.comment.action')}
        aria-valuetext={formatNumber(post.commentCount)}
        onPress={onComment}
        style={styles.action}
      >
        <Icon name="chatbubble-outline" />
        {post.commentCount > 0 && (
          <Typography variant="secondary" color="secondaryText">
            {formatNumber(post.commentCount)}
          </Typography>
        )}
      </Touchable>
      <Column isFlexible />
      {likeCount > 0 && !isUnsent && (
        <Touchable
          onPress={() => navigation.navigate('CircleLikes', { postId: post.id })}
          style={styles.action}
        >
          <Typography variant="caption" weight="medium" color="secondaryText">
            {t('circles.likes.title')}
          </Typography>
          <Icon name="chevron-forward" size={14} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -SPACING.sm },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
