import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncTag } from '@/app/components/SyncTag';
import { Avatar } from '@/src/components/Avatar';
import { Card } from '@/src/components/Card';
import { Column, Row, StackingRow } from '@/src/components/Layout';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import { getPostStatus } from '@/src/features/community/communityPosts';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useTranslation } from '@/src/i18n';
import type { CommunityPost } from '@/src/services/api/generated';
import { ModerationButtons } from './ModerationButtons';

const STATUS_TONES = { unreviewed: 'warning', visible: 'success', hidden: 'neutral' } as const;

interface CommunityPostCardProps {
  post: PendingRecord<CommunityPost>;
  onDelete?: () => void;
}

export function CommunityPostCard({ post, onDelete }: CommunityPostCardProps): ReactElement {
  const { t, formatDateTime } = useTranslation();
  const { authorName, createdAt, text, outboxEntry } = post;
  const status = getPostStatus(post);

  return (
    <Card>
      <StackingRow>
        <Row gap="md" style={styles.author}>
          <Avatar person={{ id: authorName, displayName: authorName }} size={40} />
          <Column isFlexible>
            <Typography weight="semibold">{authorName}</Typography>
            <Typography variant="caption" color="secondaryText">
              {formatDateTime(createdAt)}
            </Typography>
          </Column>
        </Row>
        <Column gap="xs" style={styles.tags}>
          <Tag tone={STATUS_TONES[status]} label={t(`community.statuses.${status}`)} />
          <SyncTag entry={outboxEntry} />
        </Column>
      </StackingRow>
      <Typography selectable color={status === 'hidden' ? 'secondaryText' : 'text'}>
        {text}
      </Typography>
      <ModerationButtons post={post} onDelete={onDelete} />
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { flexGrow: 1, flexShrink: 1 },
  tags: { alignItems: 'flex-start' },
});
