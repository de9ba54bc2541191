import type { ReactElement } from 'react';
import { Tag } from '@/src/components/Tag';
import type { Tone } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import type { AttendanceFlag } from '@/src/services/api/generated';

export const FLAG_TONES: Record<AttendanceFlag, Tone> = {
  normal: 'success',
  late: 'warning',
  early: 'warning',
  unverified: 'warning',
  outside: 'danger',
  incomplete: 'danger',
  missing: 'danger',
  field: 'info',
  leave: 'neutral',
};

export const ATTENDANCE_FLAGS: AttendanceFlag[] = [
  'normal',
  'late',
  'early',
  'outside',
  'unverified',
  'incomplete',
  'missing',
  'field',
  'leave',
];

export function FlagTag({ flag, count }: { flag: AttendanceFlag; count?: number }): ReactElement {
  const { t, formatNumber } = useTranslation();
  const label = t(`attendance.flags.${flag}`);
  return (
    <Tag
      tone={FLAG_TONES[flag]}
      label={count === undefined ? label : `${label} ${formatNumber(count)}`}
    />
  );
}
