import type { Candidate, CandidateStage, JobOpening } from '@/src/services/api/generated';
import { containsSearchText } from '@/src/utils/text';

export const CANDIDATE_STAGES: CandidateStage[] = [
  'applied',
  'screening',
  'interview',
  'offer',
  'hired',
  'rejected',
];
export const RATINGS = [1, 2, 3, 4, 5];

const EDGE_WIDTH = 32;

export interface ScreeningFilter {
  searchText: string;
  minRating?: number;
}

/** An unrated candidate matches no `minRating`. */
export function matchesScreeningFilter(
  { name, rating }: Pick<Candidate, 'name' | 'rating'>,
  { searchText, minRating = 0 }: ScreeningFilter,
): boolean {
  return (rating ?? 0) >= minRating && containsSearchText(name, searchText);
}

/** `contentX` is measured from the start of the first column. */
export function findStageAtOffset(
  contentX: number,
  columnStride: number,
): CandidateStage | undefined {
  return CANDIDATE_STAGES[Math.floor(contentX / columnStride)];
}

/** The direction in which the board scrolls while a card is held at `windowX`. */
export function getAutoScrollDirection(windowX: number, windowWidth: number): -1 | 0 | 1 {
  if (windowX < EDGE_WIDTH) return -1;
  return windowX > windowWidth - EDGE_WIDTH ? 1 : 0;
}

export function sortJobOpenings<Opening extends JobOpening>(openings: Opening[]): Opening[] {
  return [...openings].sort(
    (first, second) =>
      Number(second.open) - Number(first.open) || second.createdAt.localeCompare(first.createdAt),
  );
}
