import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Notice } from '@/src/components/states/Notice';
import { useUnsentImport } from '@/src/features/customers/contactImport';
import { useTranslation } from '@/src/i18n';

export function UnsentImportNotice(): ReactElement | null {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const entry = useUnsentImport();
  if (!entry) return null;

  if (entry.status === 'pending') {
    return <Notice tone="info" icon="time-outline" text={t('customers.import.waiting')} />;
  }
  return (
    <Notice
      tone="danger"
      text={t('customers.import.failed')}
      action={{ label: t('common.view'), onPress: () => navigation.navigate('UnsentChanges') }}
    />
  );
}
