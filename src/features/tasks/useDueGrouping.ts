import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import type { Task } from '@/src/services/api/generated';
import { getDueGroup, type DueGroup } from './taskRules';

const REFRESH_INTERVAL_MS = 60_000;

/** Re-renders its component, so that a task becomes overdue while it is on screen. */
export function useDueGrouping(): (task: Task) => DueGroup {
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  return (task) => getDueGroup(task.dueAt, nowMs);
}
