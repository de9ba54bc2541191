import type { ReactElement } from 'react';
import { UploadProgress } from '@/app/components/media/UploadProgress';
import { SyncTag } from '@/app/components/SyncTag';
import { useCopyText } from '@/app/hooks/useCopyText';
import { useDiscardEntry } from '@/app/hooks/useDiscardEntry';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Column, Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Notice } from '@/src/components/states/Notice';
import { Typography } from '@/src/components/Typography';
import { canRetryEntry, findBodyText } from '@/src/features/outbox/outboxRules';
import { retryEntry } from '@/src/features/outbox/outboxStorage';
import type { OutboxEntry } from '@/src/features/outbox/types';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';

const PREVIEW_LENGTH = 1000;

export function UnsentChangeCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const copyText = useCopyText();
  const discardEntry = useDiscardEntry();
  const { titleKey } = entry.summary;
  const text = [entry.summary.text, findBodyText(entry)].filter(Boolean).join('\n\n');

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Typography variant="secondary" weight="semibold" color="secondaryText">
            {t(titleKey)}
          </Typography>
        </Column>
        <SyncTag entry={entry} />
      </Row>
      {text !== '' && <Typography numberOfLines={6}>{text.slice(0, PREVIEW_LENGTH)}</Typography>}
      {entry.uploads.map(({ id }) => (
        <UploadProgress key={id} attachmentId={id} />
      ))}
      {entry.status === 'failed' && <Notice tone="danger" text={describeError(entry.error)} />}
      <Row canWrap>
        <Button
          isCompact
          isFlexible
          variant="neutral"
          label={t('common.discard')}
          onPress={() => discardEntry(entry)}
        />
        {text !== '' && (
          <Button
            isCompact
            isFlexible
            variant="tinted"
            label={t('common.copy')}
            onPress={() => copyText(text)}
          />
        )}
        {canRetryEntry(entry) && (
          <Button
            isCompact
            isFlexible
            label={t('common.retry')}
            onPress={() => runAction(() => dispatch(retryEntry(entry)))}
          />
        )}
      </Row>
    </Card>
  );
}
