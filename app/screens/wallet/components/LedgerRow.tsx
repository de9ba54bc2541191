import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Column } from '@/src/components/Layout';
import { ListRow } from '@/src/components/ListRow';
import { describeEntry } from '@/src/features/wallet/ledgerRules';
import { useTranslation } from '@/src/i18n';
import type { LedgerEntry } from '@/src/services/api/generated';
import { EntryAmount, EntryIcon, EntryStateTag } from './EntryParts';

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const navigation = useRootNavigation();
  const localization = useTranslation();

  return (
    <ListRow
      leading={<EntryIcon entry={entry} />}
      title={describeEntry(entry, localization)}
      subtitle={[localization.formatDay(entry.at), entry.memo].filter(Boolean).join(' · ')}
      trailing={
        <Column style={styles.trailing}>
          <EntryAmount entry={entry} />
          {entry.state !== 'confirmed' && <EntryStateTag state={entry.state} />}
        </Column>
      }
      onPress={() => navigation.navigate('LedgerEntry', { entryId: entry.id })}
    />
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end' } });
