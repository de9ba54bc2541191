import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import { Avatar } from '@/src/components/Avatar';
import { Column, Row } from '@/src/components/Layout';
import { MediaImage } from '@/src/components/MediaImage';
import { Tag } from '@/src/components/Tag';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, SPACING } from '@/src/constants/theme';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { ArticleSummary } from '@/src/services/api/generated';

interface ArticleProps {
  article: PendingRecord<ArticleSummary>;
}

interface ArticleCardProps extends ArticleProps {
  onPress: () => void;
}

export function ArticleTags({ article }: ArticleProps): ReactElement | null {
  const { t } = useTranslation();
  const { isPinned, publishedAt, outboxEntry } = article;
  if (!isPinned && publishedAt && !outboxEntry) return null;

  return (
    <Row canWrap>
      {isPinned && <Tag tone="info" label={t('news.pinned')} />}
      {!publishedAt && <Tag tone="warning" label={t('news.draft')} />}
      <SyncTag entry={outboxEntry} />
    </Row>
  );
}

export function ArticleByline({
  article,
  hasAvatar,
}: ArticleProps & { hasAvatar?: boolean }): ReactElement {
  const { formatDate } = useTranslation();
  const { author, publishedAt, updatedAt } = article;
  return (
    <Row>
      {hasAvatar && <Avatar person={author} size={24} />}
      <Column isFlexible>
        <Typography variant="caption" color="secondaryText" numberOfLines={2}>
          {`${author.displayName} · ${formatDate(publishedAt ?? updatedAt)}`}
        </Typography>
      </Column>
    </Row>
  );
}

export function LeadArticleCard({ article, onPress }: ArticleCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      {article.coverUrl && <MediaImage url={article.coverUrl} isFullSize style={styles.cover} />}
      <Column gap="sm" style={styles.leadContent}>
        <ArticleTags article={article} />
        <Typography variant="title" numberOfLines={3}>
          {article.title}
        </Typography>
        {article.excerpt !== '' && (
          <Typography variant="secondary" color="secondaryText" numberOfLines={2}>
            {article.excerpt}
          </Typography>
        )}
        <ArticleByline article={article} hasAvatar />
      </Column>
    </Touchable>
  );
}

export function ArticleCard({ article, onPress }: ArticleCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Row gap="md" style={styles.content}>
        <Column isFlexible gap="sm">
          <ArticleTags article={article} />
          <Typography weight="semibold" numberOfLines={2}>
            {article.title}
          </Typography>
          <ArticleByline article={article} />
        </Column>
        {article.coverUrl && <MediaImage url={article.coverUrl} style={styles.thumbnail} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.surface },
  cover: { aspectRatio: 9 / 4, backgroundColor: colors.fill },
  leadContent: { padding: SPACING.lg },
  content: { padding: SPACING.md, paddingStart: SPACING.lg },
  thumbnail: { width: 92, height: 72, borderRadius: RADII.control, backgroundColor: colors.fill },
}));
