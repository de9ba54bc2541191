import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FilterChips } from '@/src/components/FilterChips';
import { FloatingButton } from '@/src/components/FloatingButton';
import { Screen } from '@/src/components/screen/Screen';
import { SearchField } from '@/src/components/SearchField';
import { EmptyState } from '@/src/components/states/EmptyState';
import { NoResults } from '@/src/components/states/NoResults';
import { QueryList } from '@/src/components/states/QueryList';
import { useEquipmentItems } from '@/src/features/equipment/useEquipment';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useSearchText } from '@/src/hooks/useSearchText';
import { useTranslation } from '@/src/i18n';
import type { EquipmentStatus } from '@/src/services/api/generated';
import { EquipmentRow } from './components/EquipmentRow';

const STATUS_FILTERS = [undefined, 'available', 'issued', 'repair', 'retired'] as const;

export function EquipmentListScreen({
  navigation,
}: RootStackScreenProps<'EquipmentList'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<EquipmentStatus>();
  const { searchText, searchFieldProps } = useSearchText();
  const query = useEquipmentItems({ status, searchText });
  const addButton = isAdmin(useCurrentOrg()) && {
    label: t('equipment.add'),
    onPress: () => navigation.navigate('EquipmentForm', {}),
  };

  return (
    <Screen title={t('equipment.title')}>
      <QueryList
        query={query}
        header={
          <>
            <SearchField {...searchFieldProps} placeholder={t('equipment.search')} />
            <FilterChips
              options={STATUS_FILTERS.map((value) => ({
                value,
                label: t(`equipment.statuses.${value ?? 'all'}`),
              }))}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderItem={({ item }) => <EquipmentRow item={item} />}
        emptyState={
          searchText ? (
            <NoResults searchText={searchText} />
          ) : (
            <EmptyState
              icon="cube"
              title={t('equipment.empty.title')}
              hint={t(status ? 'equipment.empty.filterHint' : 'equipment.empty.hint')}
              action={addButton}
            />
          )
        }
      />
      {addButton && <FloatingButton {...addButton} listQuery={query} />}
    </Screen>
  );
}
