import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { getAutoScrollDirection } from '@/src/features/recruitment/boardRules';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import type { Candidate, CandidateStage } from '@/src/services/api/generated';
import { useCandidateMoves } from './useCandidateMoves';

const AUTO_SCROLL_INTERVAL_MS = 650;

/** A position in the window. */
interface Point {
  x: number;
  y: number;
}

export interface DragHandlers {
  onDrag: (candidate: Candidate, point: Point) => void;
  /** `point` is null when the system cancels the gesture. */
  onDrop: (candidate: Candidate, point: Point | null) => void;
}

interface BoardDragOptions {
  findStageAt: (windowX: number) => CandidateStage | undefined;
  scrollByColumns: (columnCount: number) => void;
}

interface BoardDrag {
  draggedCandidate: Candidate | undefined;
  targetStage: CandidateStage | undefined;
  pointer: SharedValue<Point>;
  dragHandlers: DragHandlers;
}

/** Tracks a dragged card, scrolls the board while it is at an edge, and moves it when dropped. */
export function useBoardDrag({ findStageAt, scrollByColumns }: BoardDragOptions): BoardDrag {
  const { width } = useWindowDimensions();
  const { moveCandidate } = useCandidateMoves();
  const pointer = useSharedValue({ x: 0, y: 0 });
  const [draggedCandidate, setDraggedCandidate] = useState<Candidate>();
  const [targetStage, setTargetStage] = useState<CandidateStage>();
  const [scrollDirection, setScrollDirection] = useState(0);
  const scrollBoard = useStableCallback(scrollByColumns);

  useEffect(() => {
    if (scrollDirection === 0) return;
    const timer = setInterval(() => {
      // Another column moves under the pointer. The next movement finds out which.
      setTargetStage(undefined);
      scrollBoard(scrollDirection);
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scrollDirection, scrollBoard]);

  const dragHandlers: DragHandlers = {
    onDrag(candidate, point) {
      pointer.set(point);
      setDraggedCandidate(candidate);
      setTargetStage(findStageAt(point.x));
      setScrollDirection(getAutoScrollDirection(point.x, width));
    },
    onDrop(candidate, point) {
      setDraggedCandidate(undefined);
      setTargetStage(undefined);
      setScrollDirection(0);
      const stage = point && findStageAt(point.x);
      if (stage && stage !== candidate.stage) moveCandidate(candidate, stage);
    },
  };
  return { draggedCandidate, targetStage, pointer, dragHandlers };
}
