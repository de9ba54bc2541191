import type { ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { useTranslation } from '@/src/i18n';
import { useSignOut } from '../hooks/useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return <Button variant="plain" label={t('account.signOut.action')} onPress={signOut} />;
}
