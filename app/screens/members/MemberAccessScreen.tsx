import { useState, type ReactElement } from 'react';
import { NoMatchingMembers } from '@/app/components/members/NoMatchingMembers';
import { useMemberActions } from '@/app/hooks/useMemberActions';
import { Avatar } from '@/src/components/Avatar';
import { FilterChips } from '@/src/components/FilterChips';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { SearchField } from '@/src/components/SearchField';
import { QueryList } from '@/src/components/states/QueryList';
import { describeJob } from '@/src/features/members/memberText';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePendingList } from '@/src/features/outbox/usePendingChanges';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useSearchText } from '@/src/hooks/useSearchText';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';
import { RoleTag } from './components/RoleTag';

const FILTER_NAMES = ['all', 'admin', 'editor', 'left'] as const;
const FILTERS = {
  all: {},
  admin: { role: 'admin' },
  editor: { role: 'editor' },
  left: { status: 'left' },
} as const;

export function MemberAccessScreen(): ReactElement {
  const { t, formatDate } = useTranslation();
  const org = useCurrentOrg();
  const showMemberActions = useMemberActions();
  const [filterName, setFilterName] = useState<keyof typeof FILTERS>('all');
  const { searchText, searchFieldProps } = useSearchText();
  const query = usePendingList(
    'members',
    usePagedQuery(
      api.endpoints.listMembers,
      { orgId: org.id, searchText, ...FILTERS[filterName] },
      { keepsPreviousData: true },
    ),
  );

  return (
    <Screen title={t('members.access.title')}>
      <QueryList
        query={query}
        header={
          <>
            <SearchField {...searchFieldProps} placeholder={t('members.searchByName')} />
            <FilterChips
              options={FILTER_NAMES.map((value) => ({
                value,
                label: t(`members.access.filters.${value}`),
              }))}
              value={filterName}
              onChange={setFilterName}
            />
          </>
        }
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar person={item} />}
            title={item.displayName}
            subtitle={
              item.leftAt
                ? t('members.leftOn', { date: formatDate(item.leftAt) })
                : describeJob(item)
            }
            tag={item.role !== 'member' && <RoleTag member={item} />}
            hasChevron
            onPress={() => showMemberActions(item)}
          />
        )}
        emptyState={<NoMatchingMembers searchText={searchText} />}
      />
    </Screen>
  );
}
