import { useMemo, useState, type ReactElement } from 'react';
import { Avatar } from '@/src/components/Avatar';
import { Button } from '@/src/components/Button';
import { Column, Row } from '@/src/components/Layout';
import { ListRow } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { SearchField } from '@/src/components/SearchField';
import { SelectionMark } from '@/src/components/SelectionMark';
import { EmptyState } from '@/src/components/states/EmptyState';
import { NoResults } from '@/src/components/states/NoResults';
import { Notice } from '@/src/components/states/Notice';
import { QueryList } from '@/src/components/states/QueryList';
import { Typography } from '@/src/components/Typography';
import type { ImportableContact } from '@/src/features/customers/contactRules';
import { createSearchPredicate } from '@/src/features/customers/customerRules';
import type { AddressBook } from '@/src/features/customers/useAddressBook';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';

interface ContactPickerProps {
  addressBook: AddressBook;
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
  onRefresh: () => PromiseLike<unknown>;
}

export function ContactPicker({
  addressBook,
  selectedIds,
  onChange,
  onRefresh,
}: ContactPickerProps): ReactElement {
  const { t, formatNumber } = useTranslation();
  const { runAction } = useFeedback();
  const { contactReader } = useServices().device;
  const { regionCode } = useCurrentOrg();
  const [searchText, setSearchText] = useState('');
  const { access, contacts } = addressBook;

  const matches = useMemo(() => {
    const matchesSearch = createSearchPredicate(searchText, regionCode);
    return contacts.filter(({ searchKeys }) => matchesSearch(searchKeys));
  }, [contacts, searchText, regionCode]);
  const areAllSelected = matches.every(({ id }) => selectedIds.has(id));

  function setSelected(changedContacts: ImportableContact[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const { id } of changedContacts) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    onChange(nextIds);
  }

  async function extendAccess(): Promise<void> {
    await contactReader.extendLimitedAccess();
    await onRefresh();
  }

  function renderContact({ item }: { item: ImportableContact }): ReactElement {
    const { name, company, phone } = item.details;
    const isSelected = selectedIds.has(item.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={<Avatar person={{ id: item.id, displayName: name }} />}
        title={name}
        subtitle={[phone ?? t('customers.import.noNumber'), company].filter(Boolean).join(' · ')}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={() => setSelected([item], !isSelected)}
      />
    );
  }

  return (
    <QueryList
      query={{ data: matches, refetch: onRefresh }}
      header={
        <>
          <SearchField
            value={searchText}
            onChange={setSearchText}
            placeholder={t('customers.import.search')}
          />
          {access === 'limited' && (
            <Notice
              tone="info"
              text={t('customers.import.limited')}
              action={{
                label: t('customers.import.shareMore'),
                onPress: () => runAction(extendAccess),
              }}
            />
          )}
          {matches.length > 0 && (
            <Row>
              <Column isFlexible>
                <Typography variant="secondary" weight="semibold" color="secondaryText">
                  {t('customers.import.count', {
                    count: matches.length,
                    number: formatNumber(matches.length),
                  })}
                </Typography>
              </Column>
              <Button
                isCompact
                variant="link"
                label={t(areAllSelected ? 'common.deselectAll' : 'common.selectAll')}
                onPress={() => setSelected(matches, !areAllSelected)}
              />
            </Row>
          )}
        </>
      }
      renderItem={renderContact}
      emptyState={
        searchText ? (
          <NoResults searchText={searchText} />
        ) : (
          <EmptyState
            icon="people"
            title={t('customers.import.empty.title')}
            hint={t('customers.import.empty.hint')}
          />
        )
      }
    />
  );
}
