import type { ReactElement } from 'react';
import { Avatar } from '@/src/components/Avatar';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { Notice } from '@/src/components/states/Notice';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation } from '@/src/i18n';
import type { RedPacketDetail } from '@/src/services/api/generated';
import { AmountGroup } from '../../wallet/components/AmountGroup';

export function ClaimList({ packet }: { packet: RedPacketDetail }): ReactElement {
  const { t, formatDateTime } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const { claims, claimedCount, count, totalCents, refundedCents, sender } = packet;

  return (
    <>
      <SectionTitle
        title={t('redPackets.progress', { claimedCount, count, total: formatAmount(totalCents) })}
      />
      {claims.length > 0 && (
        <RowGroup>
          {claims.map(({ user, amountCents, at, isLargest }) => (
            <ListRow
              key={user.id}
              leading={<Avatar person={user} />}
              title={user.displayName}
              subtitle={formatDateTime(at)}
              tag={
                <AmountGroup>
                  <Typography testID="claim-amount" weight="semibold" isTabular>
                    {formatAmount(amountCents)}
                  </Typography>
                  {isLargest && <Tag tone="warning" label={t('redPackets.largest')} />}
                </AmountGroup>
              }
            />
          ))}
        </RowGroup>
      )}
      {refundedCents > 0 && (
        <Notice
          tone="neutral"
          icon="arrow-undo-outline"
          text={t('redPackets.refunded', {
            amount: formatAmount(refundedCents),
            name: sender.displayName,
          })}
        />
      )}
    </>
  );
}
