import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { ManagementTile } from '@/src/components/ManagementTile';
import { useCustomerBook } from '@/src/features/customers/useCustomers';
import { useTranslation } from '@/src/i18n';

export function SalesTile(): ReactElement | null {
  const navigation = useRootNavigation();
  const { t, formatNumber } = useTranslation();
  const book = useCustomerBook();
  if (book?.scope === 'none') return null;

  const count = book?.customerCount;
  const figures = count
    ? t('customers.count', { count, number: formatNumber(count) })
    : t('customers.caption');

  return (
    <ManagementTile
      title={t('customers.sales')}
      caption={figures}
      icon="briefcase"
      color="green"
      onPress={() => navigation.navigate('CustomerList')}
    />
  );
}
