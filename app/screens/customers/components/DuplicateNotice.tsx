import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Notice } from '@/src/components/states/Notice';
import type { CustomerSummary } from '@/src/features/customers/customerRules';
import { useTranslation } from '@/src/i18n';

export function DuplicateNotice({ duplicate }: { duplicate: CustomerSummary }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      text={t('customers.errors.customer_duplicate', { name: duplicate.name })}
      action={{
        label: t('customers.openDuplicate'),
        onPress: () => navigation.push('Customer', { customerId: duplicate.id }),
      }}
    />
  );
}
