import { useState, type ReactElement } from 'react';
import { AccessDenied } from '@/app/components/AccessDenied';
import { MemberFilter } from '@/app/components/members/MemberFilter';
import { useExport } from '@/app/hooks/useExport';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { FilterMenu } from '@/src/components/FilterMenu';
import { FloatingButton } from '@/src/components/FloatingButton';
import { Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { SearchField } from '@/src/components/SearchField';
import { EmptyState } from '@/src/components/states/EmptyState';
import { NoResults } from '@/src/components/states/NoResults';
import { Notice } from '@/src/components/states/Notice';
import { QueryList } from '@/src/components/states/QueryList';
import { useCustomerList } from '@/src/features/customers/useCustomerList';
import { useCustomerBook, useCustomerTags } from '@/src/features/customers/useCustomers';
import { useMemberSearch } from '@/src/features/members/useMemberSearch';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useSearchText } from '@/src/hooks/useSearchText';
import { useTranslation } from '@/src/i18n';
import type { UserSummary } from '@/src/services/api/generated';
import { CustomerRow } from './components/CustomerRow';
import { UnsentImportNotice } from './components/UnsentImportNotice';

function useAddButton(): { label: string; onPress: () => void } {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { showActions } = useFeedback();

  function showAddMenu(): void {
    showActions({
      actions: [
        {
          label: t('customers.new'),
          icon: 'person-add',
          color: 'blue',
          onPress: () => navigation.navigate('CustomerForm', {}),
        },
        {
          label: t('customers.import.title'),
          icon: 'phone-portrait',
          color: 'green',
          onPress: () => navigation.navigate('ContactImport'),
        },
      ],
    });
  }
  return { label: t('customers.add'), onPress: showAddMenu };
}

function CustomerList({ isOwnOnly }: { isOwnOnly: boolean }): ReactElement {
  const { t } = useTranslation();
  const { searchText = '', searchFieldProps } = useSearchText();
  const [tag, setTag] = useState<string>();
  const [owner, setOwner] = useState<UserSummary>();
  const query = useCustomerList({ searchText, tag, ownerId: owner?.id });
  const tagOptions = useCustomerTags().map((name) => ({ value: name, label: name }));
  const addButton = useAddButton();
  // Caches the directory's first page, so that the owner pickers work offline.
  useMemberSearch('');

  function renderEmptyState(): ReactElement {
    if (searchText) return <NoResults searchText={searchText} />;
    if (tag || owner) {
      return (
        <EmptyState
          icon="funnel"
          title={t('common.noResults.title')}
          hint={t('customers.empty.filterHint')}
        />
      );
    }
    return (
      <EmptyState
        icon="briefcase"
        title={t('customers.empty.title')}
        hint={t('customers.empty.hint')}
        action={!isOwnOnly && addButton}
      />
    );
  }

  const isBookEmpty = query.data?.length === 0 && !searchText && !tag && !owner;
  return (
    <>
      <QueryList
        query={query}
        header={
          <>
            <SearchField {...searchFieldProps} placeholder={t('customers.search')} />
            {!isBookEmpty && (
              <Row canWrap>
                {(tag !== undefined || tagOptions.length > 0) && (
                  <FilterMenu
                    label={t('customers.tag')}
                    clearLabel={t('customers.allTags')}
                    options={tagOptions}
                    value={tag}
                    onChange={setTag}
                  />
                )}
                {!isOwnOnly && (
                  <MemberFilter
                    label={t('customers.owner.label')}
                    value={owner}
                    onChange={setOwner}
                  />
                )}
              </Row>
            )}
            {isOwnOnly && (
              <Notice tone="info" icon="lock-closed-outline" text={t('customers.access.ownOnly')} />
            )}
            {query.isIncomplete && <Notice tone="neutral" text={t('customers.incomplete')} />}
            <UnsentImportNotice />
          </>
        }
        renderItem={({ item }) => <CustomerRow customer={item} />}
        emptyState={renderEmptyState()}
      />
      {!isOwnOnly && !isBookEmpty && <FloatingButton {...addButton} />}
    </>
  );
}

export function CustomerListScreen({
  navigation,
}: RootStackScreenProps<'CustomerList'>): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const scope = useCustomerBook()?.scope;
  const { createMenuButton, progressDialog } = useExport();

  return (
    <Screen
      title={t('customers.title')}
      actions={[
        scope !== 'none' &&
          createMenuButton({ kind: 'customers' }, scope === 'all' && { kind: 'customers' }),
        isAdmin(org) && {
          icon: 'lock-closed-outline',
          label: t('customers.access.title'),
          onPress: () => navigation.navigate('CustomerAccess'),
        },
      ]}
    >
      {scope === 'none' ? (
        <AccessDenied hint={t('customers.access.deniedHint', { org: org.name })} />
      ) : (
        <CustomerList isOwnOnly={scope === 'own'} />
      )}
      {progressDialog}
    </Screen>
  );
}
