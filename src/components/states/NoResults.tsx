import type { ReactElement } from 'react';
import { useTranslation } from '@/src/i18n';
import { EmptyState } from './EmptyState';

export function NoResults({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('common.noResults.title')}
      hint={t('common.noResults.hint', { searchText })}
    />
  );
}
