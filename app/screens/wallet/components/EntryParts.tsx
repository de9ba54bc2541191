import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/src/components/IconTile';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import type { ColorName, Tone } from '@/src/constants/theme';
import { isVoidEntry } from '@/src/features/wallet/ledgerRules';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation } from '@/src/i18n';
import type { LedgerEntry, LedgerEntryState } from '@/src/services/api/generated';

const STATE_TONES: Record<LedgerEntryState, Tone> = {
  pending: 'warning',
  confirmed: 'success',
  declined: 'danger',
  cancelled: 'neutral',
};

export function EntryStateTag({ state }: { state: LedgerEntryState }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={STATE_TONES[state]} label={t(`wallet.states.${state}`)} />;
}

export function EntryIcon({ entry, size }: { entry: LedgerEntry; size?: number }): ReactElement {
  if (entry.redPacketId) return <IconTile icon="gift" tone="danger" size={size} />;
  if (entry.kind === 'salary') return <IconTile icon="receipt" tone="success" size={size} />;
  if (entry.direction === 'in') return <IconTile icon="arrow-down" tone="success" size={size} />;
  return <IconTile icon="arrow-up" size={size} />;
}

function getAmountColor({ state, direction }: LedgerEntry): ColorName {
  if (state !== 'confirmed') return 'secondaryText';
  return direction === 'in' ? 'success' : 'text';
}

export function EntryAmount({
  entry,
  isLarge,
}: {
  entry: LedgerEntry;
  isLarge?: boolean;
}): ReactElement {
  const { formatSignedAmount } = useMoneyFormats();
  return (
    <Typography
      variant={isLarge ? 'display' : 'body'}
      weight={isLarge ? 'bold' : 'semibold'}
      color={getAmountColor(entry)}
      isTabular
      style={isVoidEntry(entry) && styles.voidAmount}
    >
      {formatSignedAmount(entry.amountCents, entry.direction)}
    </Typography>
  );
}

const styles = StyleSheet.create({ voidAmount: { textDecorationLine: 'line-through' } });
