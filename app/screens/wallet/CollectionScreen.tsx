import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { Column } from '@/src/components/Layout';
import { ListRow } from '@/src/components/ListRow';
import { ProgressIndicator } from '@/src/components/ProgressIndicator';
import { Screen } from '@/src/components/screen/Screen';
import { QueryList } from '@/src/components/states/QueryList';
import { Typography } from '@/src/components/Typography';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation } from '@/src/i18n';
import {
  useGetCollectionQuery,
  type Collection,
  type LedgerEntry,
  type LedgerEntryState,
} from '@/src/services/api/generated';
import { CollectionActions } from './components/CollectionActions';
import { EntryAmount } from './components/EntryParts';

const SECTION_STATES: LedgerEntryState[] = ['pending', 'confirmed', 'declined', 'cancelled'];

function CollectionSummary({ collection }: { collection: Collection }): ReactElement {
  const { t, formatDateTime } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const { memo, paidCents, requestedCents, paidCount, payerCount, remindedAt } = collection;

  return (
    <Card>
      {memo !== '' && <Typography variant="header">{memo}</Typography>}
      <Column>
        <Typography variant="display" isTabular>
          {formatAmount(paidCents)}
        </Typography>
        <Typography variant="secondary" color="secondaryText">
          {t('wallet.collection.summary', {
            total: formatAmount(requestedCents),
            paidCount,
            payerCount,
          })}
        </Typography>
      </Column>
      <ProgressIndicator fraction={paidCents / requestedCents} />
      <DetailRow
        label={t('wallet.collection.requested')}
        value={formatDateTime(collection.createdAt)}
      />
      {remindedAt && (
        <DetailRow label={t('wallet.collection.lastReminder')} value={formatDateTime(remindedAt)} />
      )}
    </Card>
  );
}

function PayerRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListRow
      leading={entry.counterparty && <Avatar person={entry.counterparty} size={36} />}
      title={entry.counterparty?.displayName ?? ''}
      tag={<EntryAmount entry={entry} />}
      onPress={() => navigation.navigate('LedgerEntry', { entryId: entry.id })}
    />
  );
}

export function CollectionScreen({ route }: RootStackScreenProps<'Collection'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetCollectionQuery({
    orgId: useCurrentOrg().id,
    collectionId: route.params.collectionId,
  });
  const collection = query.data;
  const entries =
    collection &&
    SECTION_STATES.flatMap((state) => collection.entries.filter((entry) => entry.state === state));

  return (
    <Screen
      title={t('wallet.collection.title')}
      footer={
        collection && collection.pendingCount > 0 && <CollectionActions collection={collection} />
      }
    >
      <QueryList
        query={{ ...query, data: entries }}
        header={collection && <CollectionSummary collection={collection} />}
        getSectionTitle={({ state }) => t(`wallet.collection.sections.${state}`)}
        renderItem={({ item }) => <PayerRow entry={item} />}
        emptyState={null}
      />
    </Screen>
  );
}
