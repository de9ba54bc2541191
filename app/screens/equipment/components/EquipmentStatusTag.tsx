import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import { Tag } from '@/src/components/Tag';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useTranslation } from '@/src/i18n';
import type { EquipmentItem } from '@/src/services/api/generated';
import { STATUS_STYLES } from '../statusStyles';

export function EquipmentStatusTag({ item }: { item: PendingRecord<EquipmentItem> }): ReactElement {
  const { t } = useTranslation();
  const { outboxEntry, status } = item;
  if (outboxEntry) return <SyncTag entry={outboxEntry} />;
  return <Tag tone={STATUS_STYLES[status].tone} label={t(`equipment.statuses.${status}`)} />;
}
