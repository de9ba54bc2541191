import type { ReactElement } from 'react';
import { Row } from '@/src/components/Layout';
import type {
  AttendanceCounts,
  AttendanceFlag,
  AttendanceTotals,
} from '@/src/services/api/generated';
import { ATTENDANCE_FLAGS, FlagTag } from './FlagTag';

/** One tag for each of `flags` whose count is above 0. */
export function CountTags({
  counts,
  flags,
}: {
  counts: AttendanceCounts;
  flags: AttendanceFlag[];
}): ReactElement | null {
  const countedFlags = flags.filter((flag) => counts[flag] > 0);
  if (countedFlags.length === 0) return null;

  return (
    <Row canWrap gap="xs">
      {countedFlags.map((flag) => (
        <FlagTag key={flag} flag={flag} count={counts[flag]} />
      ))}
    </Row>
  );
}

export function TotalTags({ totals }: { totals: AttendanceTotals }): ReactElement {
  return (
    <CountTags counts={{ ...totals.dayCounts, leave: totals.leaveDays }} flags={ATTENDANCE_FLAGS} />
  );
}
