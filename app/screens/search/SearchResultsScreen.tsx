import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/src/components/states/EmptyState';
import { NoResults } from '@/src/components/states/NoResults';
import { QueryList } from '@/src/components/states/QueryList';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { searchApi } from '@/src/features/search/searchApi';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useSearchText } from '@/src/hooks/useSearchText';
import { useTranslation } from '@/src/i18n';
import { SearchFrame } from './components/SearchFrame';
import { SearchResultRow } from './components/SearchResultRow';

/** Every result of one type, or of one conversation. */
export function SearchResultsScreen({
  route,
}: RootStackScreenProps<'SearchResults'>): ReactElement {
  const { type, conversationId } = route.params;
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const { searchText = '', searchFieldProps } = useSearchText(route.params.searchText);
  const query = usePagedQuery(
    searchApi.endpoints.searchRecords,
    { orgId, type, conversationId, searchText },
    { skip: searchText === '', keepsPreviousData: true },
  );
  const title = t(conversationId ? 'search.inChat' : `search.types.${type}`);

  return (
    <SearchFrame {...searchFieldProps} title={title} placeholder={t('common.search')}>
      {searchText ? (
        <QueryList
          query={query}
          renderItem={({ item }) => <SearchResultRow result={item} searchText={searchText} />}
          emptyState={<NoResults searchText={searchText} />}
        />
      ) : (
        <EmptyState
          icon="search"
          title={t('search.start.title')}
          hint={t('search.start.typeHint')}
        />
      )}
    </SearchFrame>
  );
}
