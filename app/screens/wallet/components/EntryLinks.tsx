import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { RowGroup } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { useTranslation } from '@/src/i18n';
import type { LedgerEntry } from '@/src/services/api/generated';

/** Rows that open the person and the record that an entry belongs to. */
export function EntryLinks({ entry }: { entry: LedgerEntry }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { counterparty, collectionId, redPacketId, salaryMonth } = entry;

  return (
    <RowGroup>
      {counterparty && (
        <ListRow
          hasChevron
          leading={<Avatar person={counterparty} size={28} />}
          title={counterparty.displayName}
          onPress={() => navigation.navigate('MemberProfile', { userId: counterparty.id })}
        />
      )}
      {collectionId && (
        <ListRow
          hasChevron
          icon="people-outline"
          title={t('wallet.collection.title')}
          onPress={() => navigation.navigate('Collection', { collectionId }, { pop: true })}
        />
      )}
      {redPacketId && (
        <ListRow
          hasChevron
          icon="gift-outline"
          title={t('redPackets.title')}
          onPress={() => navigation.navigate('RedPacket', { redPacketId })}
        />
      )}
      {salaryMonth && (
        <ListRow
          hasChevron
          icon="receipt-outline"
          title={t('payroll.slip')}
          onPress={() => navigation.navigate('OwnSalarySlip', { month: salaryMonth })}
        />
      )}
    </RowGroup>
  );
}
