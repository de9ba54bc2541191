import type { ReactElement } from 'react';
import { Tag } from '@/src/components/Tag';
import type { PendingEvent } from '@/src/features/events/pendingEvents';
import { useTranslation } from '@/src/i18n';
import { findEventStatus } from '../eventStatus';

export function EventStatusTag({ event }: { event: PendingEvent }): ReactElement | null {
  const { t } = useTranslation();
  const status = findEventStatus(event);
  return status ? <Tag tone={status.tone} label={t(status.labelKey)} /> : null;
}
