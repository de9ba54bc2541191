import { useState, type ReactElement } from 'react';
import { NoMatchingMembers } from '@/app/components/members/NoMatchingMembers';
import { SyncTag } from '@/app/components/SyncTag';
import { useExport } from '@/app/hooks/useExport';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { InvitedPeopleRow } from '@/app/screens/invitations/components/InvitedPeopleRow';
import { Avatar } from '@/src/components/Avatar';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { SearchField } from '@/src/components/SearchField';
import { QueryList } from '@/src/components/states/QueryList';
import { Tag } from '@/src/components/Tag';
import { describeJob } from '@/src/features/members/memberText';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { usePendingList } from '@/src/features/outbox/usePendingChanges';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useSearchText } from '@/src/hooks/useSearchText';
import { useTranslation } from '@/src/i18n';
import { api, type Employee } from '@/src/services/api/generated';
import { HeadcountCard } from './components/HeadcountCard';
import { RosterFilters, type RosterFilter } from './components/RosterFilters';

/** Shows what sets an employee apart from an active, full-time one. */
function EmployeeTag({ employee }: { employee: PendingRecord<Employee> }): ReactElement | null {
  const { t } = useTranslation();
  const { outboxEntry, status, employmentType } = employee;
  if (outboxEntry) return <SyncTag entry={outboxEntry} />;
  if (status === 'left') return <Tag label={t('hr.statuses.left')} />;
  if (status === 'probation') return <Tag tone="warning" label={t('hr.statuses.probation')} />;
  return employmentType === 'full' ? null : (
    <Tag tone="info" label={t(`hr.types.${employmentType}`)} />
  );
}

export function RosterScreen({ navigation }: RootStackScreenProps<'Roster'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const [filter, setFilter] = useState<RosterFilter>({});
  const { searchText, searchFieldProps } = useSearchText();
  const pagedQuery = usePagedQuery(
    api.endpoints.listEmployees,
    { orgId, searchText, ...filter },
    { keepsPreviousData: true },
  );
  const query = usePendingList('employees', pagedQuery);
  const { createMenuButton, progressDialog } = useExport();

  return (
    <Screen
      title={t('hr.roster.title')}
      actions={[
        createMenuButton({ kind: 'roster' }, { kind: 'roster' }),
        {
          icon: 'person-add-outline',
          label: t('members.invite'),
          onPress: () => navigation.navigate('Invite'),
        },
      ]}
    >
      <QueryList
        query={query}
        header={
          <>
            <SearchField {...searchFieldProps} placeholder={t('members.searchByName')} />
            {searchFieldProps.value === '' && <HeadcountCard />}
            <InvitedPeopleRow searchText={searchText} />
            <RosterFilters filter={filter} onChange={setFilter} />
          </>
        }
        getSectionTitle={() =>
          t('hr.peopleCount', { count: pagedQuery.firstPage?.totalCount ?? 0 })
        }
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar person={item} />}
            title={item.displayName}
            subtitle={describeJob(item)}
            tag={<EmployeeTag employee={item} />}
            onPress={() => navigation.navigate('EmployeeForm', { employee: item })}
          />
        )}
        emptyState={<NoMatchingMembers searchText={searchText} />}
      />
      {progressDialog}
    </Screen>
  );
}
