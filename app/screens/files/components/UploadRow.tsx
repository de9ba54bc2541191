import type { ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { ProgressIndicator } from '@/src/components/ProgressIndicator';
import { Typography } from '@/src/components/Typography';
import { canRetryEntry } from '@/src/features/outbox/outboxRules';
import { discardEntry, retryEntry } from '@/src/features/outbox/outboxStorage';
import type { OutboxEntry } from '@/src/features/outbox/types';
import { useTranslation } from '@/src/i18n';
import type { FileItem } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { FileItemIcon } from './FileItemIcon';

/** A picked file that the server does not have yet. */
export function UploadRow({ item, entry }: { item: FileItem; entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const fraction = useAppSelector(({ outbox }) => outbox.uploadProgress[item.attachment?.id ?? '']);
  const hasFailed = entry.status === 'failed';

  const actions = (
    <>
      {canRetryEntry(entry) && (
        <Button
          isCompact
          variant="link"
          label={t('common.retry')}
          onPress={() => runAction(() => dispatch(retryEntry(entry)))}
        />
      )}
      <IconButton
        icon="close"
        size={20}
        label={t('media.cancelUpload')}
        onPress={() => runAction(() => dispatch(discardEntry(entry)))}
      />
    </>
  );

  return (
    <RowFrame leading={<FileItemIcon item={item} />} action={actions}>
      <Column isFlexible>
        <Typography weight="semibold" numberOfLines={1}>
          {item.name}
        </Typography>
        {fraction === undefined ? (
          <Typography variant="secondary" color={hasFailed ? 'danger' : 'secondaryText'}>
            {t(hasFailed ? 'files.upload.failed' : 'files.upload.waiting')}
          </Typography>
        ) : (
          <ProgressIndicator fraction={fraction} />
        )}
      </Column>
    </RowFrame>
  );
}
