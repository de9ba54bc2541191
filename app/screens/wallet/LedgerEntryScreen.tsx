import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Notice } from '@/src/components/states/Notice';
import { QueryView } from '@/src/components/states/QueryView';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { describeEntry } from '@/src/features/wallet/ledgerRules';
import { useTranslation } from '@/src/i18n';
import { useGetLedgerEntryQuery, type LedgerEntry } from '@/src/services/api/generated';
import { EntryLinks } from './components/EntryLinks';
import { EntryAmount, EntryIcon, EntryStateTag } from './components/EntryParts';
import { CancelButton, DecisionButtons } from './components/TransferButtons';

function EntryDetails({ entry }: { entry: LedgerEntry }): ReactElement {
  const localization = useTranslation();
  const { t, formatDateTime } = localization;
  const { state, memo, closedAt, counterparty } = entry;

  return (
    <>
      <Card style={styles.summary}>
        <EntryIcon entry={entry} size={56} />
        <Typography weight="semibold" isCentered>
          {describeEntry(entry, localization)}
        </Typography>
        <EntryAmount isLarge entry={entry} />
        <EntryStateTag state={state} />
      </Card>
      {entry.canCancel && counterparty && (
        <Notice
          tone="info"
          icon="time-outline"
          text={t('wallet.entry.pendingHint', { name: counterparty.displayName })}
        />
      )}
      <Card>
        {memo !== '' && <DetailRow label={t('wallet.memo')} value={memo} />}
        <DetailRow label={t('wallet.entry.date')} value={formatDateTime(entry.at)} />
        {closedAt && (
          <DetailRow label={t(`wallet.states.${state}`)} value={formatDateTime(closedAt)} />
        )}
      </Card>
    </>
  );
}

export function LedgerEntryScreen({ route }: RootStackScreenProps<'LedgerEntry'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetLedgerEntryQuery({
    orgId: useCurrentOrg().id,
    entryId: route.params.entryId,
  });
  const loadedEntry = query.data;

  const footer = loadedEntry?.state === 'pending' && (
    <>
      <ConnectionNotice />
      {loadedEntry.canDecide && <DecisionButtons entry={loadedEntry} />}
      {loadedEntry.canCancel && <CancelButton entry={loadedEntry} />}
    </>
  );
  return (
    <Screen title={t('wallet.entry.title')} footer={footer}>
      <QueryView query={query}>
        {(entry) => (
          <ScrollContent onRefresh={query.refetch}>
            <EntryDetails entry={entry} />
            <EntryLinks entry={entry} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
