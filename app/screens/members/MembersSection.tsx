import { useState, type ReactElement } from 'react';
import { SearchField } from '@/src/components/SearchField';
import { EmptyState } from '@/src/components/states/EmptyState';
import { NoResults } from '@/src/components/states/NoResults';
import { QueryList } from '@/src/components/states/QueryList';
import { useDepartmentTree } from '@/src/features/departments/useDepartmentTree';
import { useMemberSearch } from '@/src/features/members/useMemberSearch';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePendingList } from '@/src/features/outbox/usePendingChanges';
import { useTranslation } from '@/src/i18n';
import { AddPeopleButton } from './components/AddPeopleButton';
import { DepartmentBrowser } from './components/DepartmentBrowser';
import { MemberRow } from './components/MemberRow';

export function MembersSection(): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const tree = useDepartmentTree();
  const department = tree.data?.find((node) => node.id === selectedId);
  const query = useMemberSearch(searchText, department?.id);
  const { data } = usePendingList('members', query);

  return (
    <>
      <QueryList
        query={{ ...query, data, refetch: () => Promise.all([query.refetch(), tree.refetch()]) }}
        header={
          <>
            <SearchField
              value={searchText}
              onChange={setSearchText}
              placeholder={t('members.searchByName')}
            />
            <DepartmentBrowser
              nodes={tree.data ?? []}
              department={department}
              showsChildren={searchText === ''}
              onSelect={setSelectedId}
            />
          </>
        }
        getSectionTitle={() =>
          searchText ? '' : t('members.count', { count: query.memberCount ?? 0 })
        }
        renderItem={({ item }) => (
          <MemberRow member={item} isHead={item.id === department?.headId} />
        )}
        emptyState={
          searchText ? (
            <NoResults searchText={searchText} />
          ) : (
            <EmptyState
              icon="people"
              title={t('members.noMatch.title')}
              hint={t('departments.noMembers')}
            />
          )
        }
      />
      {isAdmin(org) && <AddPeopleButton department={department} />}
    </>
  );
}
