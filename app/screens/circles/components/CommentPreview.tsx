import type { ReactElement } from 'react';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { CirclePost } from '@/src/services/api/generated';

export function CommentPreview({
  post,
  onPress,
}: {
  post: CirclePost;
  onPress: () => void;
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { recentComments, commentCount } = post;
  if (commentCount === 0) return null;

  return (
    <Touchable onPress={onPress} style={styles.preview}>
      {recentComments.map(({ id, author, text }) => (
        <Typography key={id} variant="secondary" numberOfLines={2}>
          <Typography variant="secondary" weight="semibold" color="link">
            {author.displayName}
          </Typography>
          {` ${text}`}
        </Typography>
      ))}
      {commentCount > recentComments.length && (
        <Typography variant="secondary" color="secondaryText">
          {t('circles.comment.viewAll', { count: commentCount })}
        </Typography>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
}));
