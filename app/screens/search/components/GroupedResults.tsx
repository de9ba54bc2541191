import { Fragment, type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { NoResults } from '@/src/components/states/NoResults';
import { QueryView } from '@/src/components/states/QueryView';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { searchApi } from '@/src/features/search/searchApi';
import { useTranslation } from '@/src/i18n';
import { SearchResultRow } from './SearchResultRow';

export function GroupedResults({ searchText }: { searchText: string }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const { data, error, refetch } = searchApi.useSearchOrgQuery({ orgId, searchText });

  return (
    <QueryView query={{ data: error ? undefined : data, error, refetch }}>
      {({ groups }) =>
        groups.length === 0 ? (
          <NoResults searchText={searchText} />
        ) : (
          <ScrollContent>
            {groups.map(({ type, items, nextCursor }) => (
              <Fragment key={type}>
                <SectionTitle title={t(`search.types.${type}`)} />
                <RowGroup>
                  {items.map((result) => (
                    <SearchResultRow key={result.id} result={result} searchText={searchText} />
                  ))}
                  {nextCursor !== null && (
                    <ListRow
                      icon="search-outline"
                      title={t('search.seeAll')}
                      hasChevron
                      onPress={() => navigation.push('SearchResults', { type, searchText })}
                    />
                  )}
                </RowGroup>
              </Fragment>
            ))}
          </ScrollContent>
        )
      }
    </QueryView>
  );
}
