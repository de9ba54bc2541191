import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/src/components/Avatar';
import { Button } from '@/src/components/Button';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';
import { EntryRow } from './LedgerRow';
import { DecisionButtons } from './TransferButtons';

const PAGE_SIZE = 3;

/** The payments and requests that the user has to confirm or decline. */
export function WaitingTransfers(): ReactElement | null {
  const { t } = useTranslation();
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
          <EntryRow
            entry={entry}
            leading={entry.counterparty && <Avatar person={entry.counterparty} />}
          >
            <Typography weight="semibold" isTabular>
              {formatAmount(entry.amountCents)}
            </Typography>
          </EntryRow>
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
