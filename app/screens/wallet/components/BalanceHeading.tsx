import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/src/constants/theme';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation } from '@/src/i18n';
import { useGetWalletQuery } from '@/src/services/api/generated';

const TEXT_PROPS = {
  color: 'onPrimary',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

export function BalanceHeading(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const org = useCurrentOrg();
  const { currentData: wallet } = useGetWalletQuery({ orgId: org.id });

  return (
    <Column accessible style={styles.heading}>
      <Typography {...TEXT_PROPS} variant="secondary">
        {t('wallet.balance', { org: org.name })}
      </Typography>
      <Typography {...TEXT_PROPS} variant="display" isTabular adjustsFontSizeToFit>
        {wallet ? formatAmount(wallet.balanceCents) : '—'}
      </Typography>
      {wallet && wallet.salaryCents > 0 && (
        <Typography {...TEXT_PROPS} variant="caption">
          {t('wallet.salarySubtotal', { amount: formatAmount(wallet.salaryCents) })}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
});
