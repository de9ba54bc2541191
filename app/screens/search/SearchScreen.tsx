import type { ReactElement } from 'react';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useSearchText } from '@/src/hooks/useSearchText';
import { useTranslation } from '@/src/i18n';
import { GroupedResults } from './components/GroupedResults';
import { RecentSearches } from './components/RecentSearches';
import { SearchFrame } from './components/SearchFrame';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const { searchText, searchFieldProps } = useSearchText();

  return (
    <SearchFrame
      {...searchFieldProps}
      title={t('common.search')}
      placeholder={t('search.inOrg', { org: org.name })}
    >
      {searchText ? (
        <GroupedResults searchText={searchText} />
      ) : (
        <RecentSearches onPick={searchFieldProps.onChange} />
      )}
    </SearchFrame>
  );
}
