import type { AttendanceDay, FlagCounts, Totals } from './reportSchemas.js';

export function createFlagCounts(): FlagCounts {
  return {
    missing: 0,
    outside: 0,
    incomplete: 0,
    late: 0,
    early: 0,
    unverified: 0,
    field: 0,
    leave: 0,
    normal: 0,
  };
}

export function sumDays(days: AttendanceDay[]): Totals {
  const totals = { dayCounts: createFlagCounts(), leaveDays: 0, workedMinutes: 0 };
  for (const { flags, leavePortion, workedMinutes } of days) {
    for (const flag of flags) totals.dayCounts[flag] += 1;
    if (flags.includes('leave')) totals.leaveDays += leavePortion === 'full' ? 1 : 0.5;
    totals.workedMinutes += workedMinutes;
  }
  return totals;
}
