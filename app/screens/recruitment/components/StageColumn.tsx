import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '@/src/components/Typography';
import { RADII, SIZES, SPACING } from '@/src/constants/theme';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { Candidate, CandidateStage } from '@/src/services/api/generated';
import type { DragHandlers } from '../useBoardDrag';
import { CandidateCard } from './CandidateCard';

interface StageColumnProps {
  stage: CandidateStage;
  candidates: PendingRecord<Candidate>[];
  width: number;
  draggedId: string | undefined;
  isDropTarget: boolean;
  dragHandlers: DragHandlers;
  onRefresh: () => PromiseLike<unknown>;
}

export function StageColumn({
  stage,
  candidates,
  width,
  draggedId,
  isDropTarget,
  dragHandlers,
  onRefresh,
}: StageColumnProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(onRefresh);
  const title = t(`recruitment.stages.${stage}`);

  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.column, isDropTarget && styles.dropTarget, { width }]}
    >
      <Typography role="heading" weight="semibold" style={styles.title}>
        {title}
      </Typography>
      <FlashList
        {...refreshProps}
        data={candidates}
        keyExtractor={(candidate) => candidate.id}
        renderItem={({ item }) => (
          <CandidateCard {...dragHandlers} candidate={item} isDragged={item.id === draggedId} />
        )}
        ListEmptyComponent={
          <Typography variant="secondary" color="secondaryText" isCentered style={styles.hint}>
            {t('recruitment.emptyStage')}
          </Typography>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    borderWidth: 2,
    borderColor: colors.fill,
    borderRadius: RADII.tile,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  dropTarget: { borderColor: colors.link, backgroundColor: colors.linkTint },
  title: { padding: 14 },
  content: { paddingHorizontal: 6, paddingBottom: SIZES.floatingButton },
  hint: { padding: SPACING.xl },
}));
