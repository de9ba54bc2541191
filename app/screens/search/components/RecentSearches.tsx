import type { ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { EmptyState } from '@/src/components/states/EmptyState';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { recentSearchesCleared } from '@/src/features/search/recentSearchesSlice';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';

export function RecentSearches({ onPick }: { onPick: (searchText: string) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const searches = useAppSelector((state) => state.recentSearches.byOrgId[orgId]);
  if (!searches) {
    return (
      <EmptyState icon="search" title={t('search.start.title')} hint={t('search.start.hint')} />
    );
  }

  return (
    <ScrollContent>
      <SectionTitle title={t('search.recent')} />
      <RowGroup>
        {searches.map((searchText) => (
          <ListRow
            key={searchText}
            icon="time-outline"
            title={searchText}
            onPress={() => onPick(searchText)}
          />
        ))}
      </RowGroup>
      <Button
        variant="link"
        label={t('search.clearRecent')}
        onPress={() => dispatch(recentSearchesCleared(orgId))}
      />
    </ScrollContent>
  );
}
