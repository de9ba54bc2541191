import type { ReactElement } from 'react';
import { FilterMenu } from '@/src/components/FilterMenu';
import { Row } from '@/src/components/Layout';
import { hasHrFeatures, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import type { ListLedgerEntriesApiArg } from '@/src/services/api/generated';

const CATEGORIES = ['transfer', 'packet', 'salary'] as const;
const DIRECTIONS = ['in', 'out'] as const;
const STATES = ['pending', 'confirmed', 'declined', 'cancelled'] as const;

export type LedgerFilter = Pick<ListLedgerEntriesApiArg, 'category' | 'direction' | 'state'>;

interface LedgerFiltersProps {
  filter: LedgerFilter;
  onChange: (filter: LedgerFilter) => void;
}

export function LedgerFilters({ filter, onChange }: LedgerFiltersProps): ReactElement {
  const { t } = useTranslation();
  const hasSalary = hasHrFeatures(useCurrentOrg());
  const categories = CATEGORIES.filter((category) => hasSalary || category !== 'salary');
  const clearLabel = t('wallet.filters.all');

  return (
    <Row canWrap>
      <FilterMenu
        label={t('wallet.filters.category')}
        clearLabel={clearLabel}
        options={categories.map((value) => ({ value, label: t(`wallet.categories.${value}`) }))}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <FilterMenu
        label={t('wallet.filters.direction')}
        clearLabel={clearLabel}
        options={DIRECTIONS.map((value) => ({ value, label: t(`wallet.directions.${value}`) }))}
        value={filter.direction}
        onChange={(direction) => onChange({ ...filter, direction })}
      />
      <FilterMenu
        label={t('wallet.filters.state')}
        clearLabel={clearLabel}
        options={STATES.map((value) => ({ value, label: t(`wallet.states.${value}`) }))}
        value={filter.state}
        onChange={(state) => onChange({ ...filter, state })}
      />
    </Row>
  );
}
