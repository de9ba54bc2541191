import type { ReactElement } from 'react';
import { Tag } from '@/src/components/Tag';
import type { OutboxEntry } from '@/src/features/outbox/types';
import { useTranslation } from '@/src/i18n';

/** Marks a record that has an unsent change. */
export function SyncTag({ entry }: { entry: OutboxEntry | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!entry) return null;
  return entry.status === 'failed' ? (
    <Tag tone="danger" label={t('outbox.notSent')} />
  ) : (
    <Tag label={t('outbox.waiting')} />
  );
}
