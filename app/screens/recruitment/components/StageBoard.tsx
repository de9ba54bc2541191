import { useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { FilterChips } from '@/src/components/FilterChips';
import { SPACING } from '@/src/constants/theme';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { CANDIDATE_STAGES, findStageAtOffset } from '@/src/features/recruitment/boardRules';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useTranslation } from '@/src/i18n';
import type { Candidate } from '@/src/services/api/generated';
import { useBoardDrag } from '../useBoardDrag';
import { DragPreview } from './DragPreview';
import { StageColumn } from './StageColumn';

const MAX_COLUMN_WIDTH = 320;
/** Leaves the next column visible, as a drop target. */
const COLUMN_WIDTH_FRACTION = 0.76;

interface StageBoardProps {
  candidates: PendingRecord<Candidate>[];
  onRefresh: () => PromiseLike<unknown>;
}

export function StageBoard({ candidates, onRefresh }: StageBoardProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const paddingBottom = useBottomInset() + SPACING.sm;
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const hasInitialPosition = useRef(false);
  const [currentIndex, setCurrentIndex] = useState(0);
  const columnWidth = Math.min(Math.round(width * COLUMN_WIDTH_FRACTION), MAX_COLUMN_WIDTH);
  const columnStride = columnWidth + SPACING.md;
  const columns = CANDIDATE_STAGES.map((stage) => ({
    stage,
    candidates: candidates.filter((candidate) => candidate.stage === stage),
  }));

  function scrollToColumn(index: number): void {
    if (columns[index]) scrollRef.current?.scrollTo({ x: index * columnStride });
  }

  function scrollToFirstCandidateOnce(): void {
    if (hasInitialPosition.current) return;
    hasInitialPosition.current = true;
    scrollToColumn(columns.findIndex((column) => column.candidates.length > 0));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffset.current = nativeEvent.contentOffset.x;
    setCurrentIndex(Math.round(scrollOffset.current / columnStride));
  }

  const { draggedCandidate, targetStage, pointer, dragHandlers } = useBoardDrag({
    findStageAt: (windowX) => findStageAtOffset(scrollOffset.current + windowX, columnStride),
    scrollByColumns: (columnCount) => scrollToColumn(currentIndex + columnCount),
  });

  return (
    <>
      <View style={styles.chips}>
        <FilterChips
          options={columns.map((column, index) => ({
            value: index,
            label: `${t(`recruitment.stages.${column.stage}`)} ${column.candidates.length}`,
          }))}
          value={currentIndex}
          onChange={scrollToColumn}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        snapToInterval={columnStride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onContentSizeChange={scrollToFirstCandidateOnce}
        onScroll={handleScroll}
        style={styles.board}
        contentContainerStyle={[
          styles.columns,
          { paddingBottom, paddingEnd: width - columnWidth - SPACING.lg },
        ]}
      >
        {columns.map((column) => (
          <StageColumn
            key={column.stage}
            {...column}
            width={columnWidth}
            draggedId={draggedCandidate?.id}
            isDropTarget={column.stage === targetStage}
            dragHandlers={dragHandlers}
            onRefresh={onRefresh}
          />
        ))}
      </ScrollView>
      {draggedCandidate && <DragPreview candidate={draggedCandidate} pointer={pointer} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  board: { flex: 1 },
  columns: { gap: SPACING.md, paddingStart: SPACING.lg },
});
