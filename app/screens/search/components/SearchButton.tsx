import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { IconButton } from '@/src/components/IconButton';
import { useTranslation } from '@/src/i18n';

export function SearchButton(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  return (
    <IconButton
      icon="search-outline"
      color="onPrimary"
      label={t('common.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
