import { useState, type ReactElement } from 'react';
import { SearchField } from '@/src/components/SearchField';
import { NoResults } from '@/src/components/states/NoResults';
import { QueryList } from '@/src/components/states/QueryList';
import { useMemberSearch } from '@/src/features/members/useMemberSearch';
import { useTranslation } from '@/src/i18n';
import { MemberRow } from './components/MemberRow';

export function MembersSection(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useMemberSearch(searchText);

  return (
    <QueryList
      query={query}
      header={
        <SearchField
          value={searchText}
          onChange={setSearchText}
          placeholder={t('members.searchByName')}
        />
      }
      getSectionTitle={() =>
        searchText ? '' : t('members.count', { count: query.memberCount ?? 0 })
      }
      renderItem={({ item }) => <MemberRow member={item} />}
      emptyState={<NoResults searchText={searchText} />}
    />
  );
}
