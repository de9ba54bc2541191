import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import { useCopyText } from '@/app/hooks/useCopyText';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { Avatar } from '@/src/components/Avatar';
import { IconButton } from '@/src/components/IconButton';
import { Column, Row } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Typography } from '@/src/components/Typography';
import { deleteComment } from '@/src/features/circles/commentWrites';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useTranslation } from '@/src/i18n';
import type { CircleComment } from '@/src/services/api/generated';

interface CommentRowProps {
  comment: PendingRecord<CircleComment>;
  onEdit: (comment: CircleComment) => void;
}

export function CommentRow({ comment, onEdit }: CommentRowProps): ReactElement {
  const { t, formatRecentTime } = useTranslation();
  const org = useCurrentOrg();
  const { showActions } = useFeedback();
  const copyText = useCopyText();
  const { confirmDeletion } = useWriteActions();
  const { author, text } = comment;

  function showMenu(): void {
    showActions({
      actions: [
        { label: t('common.copy'), icon: 'copy-outline', onPress: () => copyText(text) },
        comment.canEdit && {
          label: t('circles.comment.edit'),
          icon: 'create-outline',
          onPress: () => onEdit(comment),
        },
        comment.canDelete && {
          label: t('circles.comment.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            confirmDeletion({
              title: t('circles.comment.deleteTitle'),
              message: t('circles.comment.deleteMessage'),
              deletion: deleteComment(org.id, comment),
            }),
        },
      ],
    });
  }

  return (
    <RowFrame
      leading={<Avatar person={author} size={36} />}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          label={t('circles.comment.options', { name: author.displayName })}
          onPress={showMenu}
        />
      }
    >
      <Column isFlexible>
        <Row canWrap>
          <Typography variant="secondary" weight="semibold" numberOfLines={1}>
            {author.displayName}
          </Typography>
          <Typography variant="caption" color="secondaryText">
            {formatRecentTime(comment.createdAt)}
          </Typography>
          <SyncTag entry={comment.outboxEntry} />
        </Row>
        <Typography>{text}</Typography>
      </Column>
    </RowFrame>
  );
}
