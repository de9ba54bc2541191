import type { ReactElement } from 'react';
import { OnlineActionButton } from '@/app/components/OnlineActionButton';
import { Row } from '@/src/components/Layout';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation } from '@/src/i18n';
import {
  useSetTransferStateMutation,
  type LedgerEntry,
  type SetTransferStateApiArg,
} from '@/src/services/api/generated';

type SetState = (state: SetTransferStateApiArg['body']['state']) => Promise<unknown>;

function useSetTransferState({ id: entryId, orgId }: LedgerEntry): SetState {
  const [setTransferState] = useSetTransferStateMutation();
  return (state) => setTransferState({ orgId, entryId, body: { state } }).unwrap();
}

export function DecisionButtons({
  entry,
  isCompact,
}: {
  entry: LedgerEntry;
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const setState = useSetTransferState(entry);
  const textValues = {
    name: entry.counterparty?.displayName ?? '',
    amount: formatAmount(entry.amountCents),
  };
  const outflowConfirmation = {
    icon: 'arrow-up',
    title: t('wallet.confirm.title', textValues),
    message: t('wallet.confirm.message'),
  } as const;

  return (
    <Row canWrap gap="md">
      <OnlineActionButton
        isFlexible
        isCompact={isCompact}
        variant="neutral"
        label={t('wallet.decline.action')}
        confirmation={{
          icon: 'close',
          title: t('wallet.decline.title', textValues),
          message: t('wallet.voidMessage', textValues),
          isDestructive: true,
        }}
        sendRequest={() => setState('declined')}
        successText={t('wallet.states.declined')}
      />
      <OnlineActionButton
        isFlexible
        isCompact={isCompact}
        label={t('wallet.confirm.action')}
        confirmation={entry.direction === 'out' ? outflowConfirmation : undefined}
        sendRequest={() => setState('confirmed')}
        successText={t('wallet.states.confirmed')}
      />
    </Row>
  );
}

export function CancelButton({ entry }: { entry: LedgerEntry }): ReactElement {
  const { t } = useTranslation();
  const setState = useSetTransferState(entry);
  const kind = entry.kind === 'pay' ? 'pay' : 'collect';
  const name = entry.counterparty?.displayName ?? '';

  return (
    <OnlineActionButton
      variant="dangerTinted"
      label={t(`wallet.${kind}.cancel`)}
      confirmation={{
        icon: 'arrow-undo',
        title: t(`wallet.${kind}.cancelTitle`),
        message: t('wallet.voidMessage', { name }),
        isDestructive: true,
      }}
      sendRequest={() => setState('cancelled')}
      successText={t('wallet.states.cancelled')}
    />
  );
}
