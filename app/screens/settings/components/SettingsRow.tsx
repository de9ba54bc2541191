import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { ListRow } from '@/src/components/ListRow';
import { useTranslation } from '@/src/i18n';

export function SettingsRow(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  return (
    <ListRow
      icon="settings-outline"
      title={t('settings.title')}
      hasChevron
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
