import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { Typography } from '@/src/components/Typography';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';

export function OwnSalarySlipsScreen({
  navigation,
}: RootStackScreenProps<'OwnSalarySlips'>): ReactElement {
  const { t, formatWithOptions } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const query = usePagedQuery(api.endpoints.listOwnSalarySlips, { orgId: useCurrentOrg().id });

  return (
    <Screen title={t('payroll.own.title')}>
      <QueryList
        query={query}
        getSectionTitle={({ month }) => formatWithOptions(month, { year: 'numeric' })}
        renderItem={({ item: { month, grossCents, netCents } }) => (
          <ListRow
            leading={<IconTile icon="receipt" tone="success" />}
            title={formatWithOptions(month, { month: 'long' })}
            subtitle={t('payroll.own.gross', { amount: formatAmount(grossCents) })}
            subtitleLineCount={2}
            tag={
              <Typography weight="semibold" isTabular>
                {formatAmount(netCents)}
              </Typography>
            }
            onPress={() => navigation.navigate('OwnSalarySlip', { month })}
          />
        )}
        emptyState={
          <EmptyState
            icon="receipt"
            title={t('payroll.own.emptyTitle')}
            hint={t('payroll.own.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
