import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Column, StackingRow } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { Typography } from '@/src/components/Typography';
import { describeEntry } from '@/src/features/wallet/ledgerRules';
import { useTranslation } from '@/src/i18n';
import type { LedgerEntry } from '@/src/services/api/generated';
import { AmountGroup } from './AmountGroup';
import { EntryAmount, EntryIcon, EntryStateTag } from './EntryParts';

interface EntryRowProps {
  entry: LedgerEntry;
  leading: ReactNode;
  /** Shown at the end of the row. */
  children: ReactNode;
}

/** A row that opens `entry`. Its title wraps, because the words after a name say who pays whom. */
export function EntryRow({ entry, leading, children }: EntryRowProps): ReactElement {
  const navigation = useRootNavigation();
  const localization = useTranslation();

  return (
    <RowFrame
      leading={leading}
      onPress={() => navigation.navigate('LedgerEntry', { entryId: entry.id })}
    >
      <StackingRow isFlexible>
        <Column style={styles.texts}>
          <Typography weight="semibold" numberOfLines={3}>
            {describeEntry(entry, localization)}
          </Typography>
          <Typography variant="secondary" color="secondaryText" numberOfLines={1}>
            {[localization.formatDay(entry.at), entry.memo].filter(Boolean).join(' · ')}
          </Typography>
        </Column>
        <AmountGroup>{children}</AmountGroup>
      </StackingRow>
    </RowFrame>
  );
}

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactElement {
  return (
    <EntryRow entry={entry} leading={<EntryIcon entry={entry} />}>
      <EntryAmount entry={entry} />
      {entry.state !== 'confirmed' && <EntryStateTag state={entry.state} />}
    </EntryRow>
  );
}

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexShrink: 1 } });
