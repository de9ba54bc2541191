import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { ManagementTile } from '@/src/components/ManagementTile';
import { useCustomerBook } from '@/src/features/customers/useCustomers';
import { useTranslation } from '@/src/i18n';

export function SalesTile(): ReactElement {
  const navigation = useRootNavigation();
  const { t, formatNumber } = useTranslation();
  const book = useCustomerBook();
  const isLocked = book?.scope === 'none';
  const count = book?.customerCount;
  const figures = count
    ? t('customers.count', { count, number: formatNumber(count) })
    : t('customers.caption');

  return (
    <ManagementTile
      title={t('customers.sales')}
      caption={isLocked ? t('customers.access.limited') : figures}
      icon="briefcase"
      color="green"
      isLocked={isLocked}
      onPress={() => navigation.navigate('CustomerList')}
    />
  );
}
