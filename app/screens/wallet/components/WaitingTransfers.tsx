import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { Button } from '@/src/components/Button';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { describeEntry } from '@/src/features/wallet/ledgerRules';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';
import { DecisionButtons } from './TransferButtons';

const PAGE_SIZE = 3;

/** The payments and requests that the user has to confirm or decline. */
export function WaitingTransfers(): ReactElement | null {
  const navigation = useRootNavigation();
  const localization = useTranslation();
  const { t, formatDateTime } = localization;
  const { formatAmount } = useMoneyFormats();
  const { id: orgId } = useCurrentOrg();
  const { data: entries, fetchNextPage } = usePagedQuery(api.endpoints.listLedgerEntries, {
    orgId,
    scope: 'waiting',
    limit: PAGE_SIZE,
  });
  if (!entries?.length) return null;

  return (
    <>
      <SectionTitle title={t('wallet.waiting')} />
      {entries.map((entry) => (
        <RowGroup key={entry.id}>
          <ListRow
            leading={entry.counterparty && <Avatar person={entry.counterparty} />}
            title={describeEntry(entry, localization)}
            subtitle={entry.memo || formatDateTime(entry.at)}
            trailing={
              <Typography weight="semibold" isTabular>
                {formatAmount(entry.amountCents)}
              </Typography>
            }
            onPress={() => navigation.navigate('LedgerEntry', { entryId: entry.id })}
          />
          <View style={styles.buttons}>
            <DecisionButtons isCompact entry={entry} />
          </View>
        </RowGroup>
      ))}
      {fetchNextPage && (
        <Button variant="link" label={t('common.loadMore')} onPress={fetchNextPage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { padding: SPACING.lg, paddingTop: 0 } });
