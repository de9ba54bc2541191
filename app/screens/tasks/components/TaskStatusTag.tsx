import type { ReactElement } from 'react';
import { Tag } from '@/src/components/Tag';
import type { Tone } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import type { TaskStatus } from '@/src/services/api/generated';

const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'info',
  done: 'success',
  cancelled: 'neutral',
};

export function TaskStatusTag({ status }: { status: TaskStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={STATUS_TONES[status]} label={t(`tasks.status.${status}`)} />;
}
