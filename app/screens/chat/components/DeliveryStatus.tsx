import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDiscardEntry } from '@/app/hooks/useDiscardEntry';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { canRetryEntry } from '@/src/features/outbox/outboxRules';
import { discardEntry, retryEntry } from '@/src/features/outbox/outboxStorage';
import type { OutboxEntry } from '@/src/features/outbox/types';
import { useTranslation } from '@/src/i18n';
import { isRefusal } from '@/src/services/api/apiError';
import { useListMessageReadersQuery, type Message } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

const CAPTION_HIT_SLOP = 14;

/** Stands beside an unsent bubble. While a file waits or uploads, it cancels the message. */
export function DeliveryIcon({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();

  if (entry.status === 'failed') return <Icon name="alert-circle" size={22} color="danger" />;
  if (entry.uploads.length > 0) {
    return (
      <IconButton
        icon="close-circle-outline"
        label={t('media.cancelUpload')}
        onPress={() => runAction(() => dispatch(discardEntry(entry)))}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={t('chat.sending')}>
      <Icon name="time-outline" size={16} />
    </View>
  );
}

export function DeliveryFailure({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const confirmDiscard = useDiscardEntry();
  const canRetry = canRetryEntry(entry);
  const reason =
    entry.error && isRefusal(entry.error) ? describeError(entry.error) : t('outbox.notSent');

  return (
    <Touchable
      hitSlop={CAPTION_HIT_SLOP}
      onPress={() =>
        canRetry ? runAction(() => dispatch(retryEntry(entry))) : confirmDiscard(entry)
      }
    >
      <Typography variant="caption" color="danger">
        {`${reason} · `}
        <Typography variant="caption" weight="semibold" color="danger">
          {t(canRetry ? 'common.retry' : 'common.discard')}
        </Typography>
      </Typography>
    </Touchable>
  );
}

export function ReadReceipt({
  message,
  isInGroup,
}: {
  message: Message;
  isInGroup: boolean;
}): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { orgId, conversationId, id: messageId } = message;
  const count =
    useListMessageReadersQuery({ orgId, conversationId, messageId, limit: 1 }).currentData
      ?.totalCount ?? 0;
  const readLabel = isInGroup ? t('chat.readByCount', { count }) : t('chat.read');

  return (
    <Touchable
      hitSlop={CAPTION_HIT_SLOP}
      disabled={!isInGroup}
      onPress={() => navigation.navigate('MessageReaders', { conversationId, messageId })}
    >
      <Typography variant="caption" color="secondaryText">
        {count > 0 ? readLabel : t('chat.sent')}
      </Typography>
    </Touchable>
  );
}
