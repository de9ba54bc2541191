import type { ReactElement } from 'react';
import { useSignOut } from '@/app/hooks/useSignOut';
import { ListRow } from '@/src/components/ListRow';
import { useTranslation } from '@/src/i18n';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ListRow
      icon="log-out-outline"
      title={t('account.signOut.action')}
      isDestructive
      onPress={signOut}
    />
  );
}
