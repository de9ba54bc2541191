import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SyncTag } from '@/app/components/SyncTag';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { Card } from '@/src/components/Card';
import { IconButton } from '@/src/components/IconButton';
import { Column, Row } from '@/src/components/Layout';
import { Tag } from '@/src/components/Tag';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { useTranslation } from '@/src/i18n';
import type { CirclePost } from '@/src/services/api/generated';
import { usePostMenu } from '../usePostMenu';
import { PostActions } from './PostActions';
import { PostImages } from './PostImages';

interface PostCardProps {
  post: PendingRecord<CirclePost>;
  onComment: () => void;
  onDelete?: () => void;
  children?: ReactNode;
}

export function PostCard({ post, onComment, onDelete, children }: PostCardProps): ReactElement {
  const { t, formatDateTime } = useTranslation();
  const navigation = useRootNavigation();
  const showMenu = usePostMenu(post, onDelete);
  const hasLargeText = useHasLargeText();
  const tags = (post.isReported || post.outboxEntry) && (
    <Row gap="xs">
      {post.isReported && <Tag tone="warning" label={t('circles.report.tag')} />}
      <SyncTag entry={post.outboxEntry} />
    </Row>
  );

  return (
    <Card>
      <Row gap="xs" style={styles.header}>
        <Column isFlexible>
          <Touchable
            onPress={() => navigation.navigate('MemberProfile', { userId: post.authorId })}
          >
            <Row gap="md">
              <Avatar person={post.author} />
              <Column isFlexible>
                <Typography weight="semibold" numberOfLines={1}>
                  {post.author.displayName}
                </Typography>
                <Typography variant="caption" color="secondaryText" numberOfLines={1}>
                  {formatDateTime(post.createdAt)}
                </Typography>
              </Column>
            </Row>
          </Touchable>
        </Column>
        {!hasLargeText && tags}
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          label={t('common.more')}
          onPress={showMenu}
        />
      </Row>
      {hasLargeText && tags}
      {post.text !== '' && <Typography>{post.text}</Typography>}
      {post.imageUrls.length > 0 && <PostImages urls={post.imageUrls} />}
      <PostActions post={post} onComment={onComment} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { marginEnd: -SPACING.sm } });
