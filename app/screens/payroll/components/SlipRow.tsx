import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { ListRow } from '@/src/components/ListRow';
import { Typography } from '@/src/components/Typography';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation, type TranslationKey } from '@/src/i18n';
import type { PayrollSlip, SalarySlip } from '@/src/services/api/generated';

function getStatusKey({ publishedAt, correctedAt }: SalarySlip): TranslationKey {
  if (correctedAt) return 'payroll.corrected';
  return publishedAt ? 'payroll.published' : 'payroll.draft';
}

export function SlipRow({ slip }: { slip: PayrollSlip }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const status = t(getStatusKey(slip));

  return (
    <ListRow
      leading={<Avatar person={slip.user} />}
      title={slip.user.displayName}
      subtitle={slip.hasOwnerLeft ? t('payroll.statusOfFormerMember', { status }) : status}
      tag={
        <Typography weight="semibold" isTabular>
          {formatAmount(slip.netCents)}
        </Typography>
      }
      onPress={() => navigation.navigate('SalarySlipForm', { month: slip.month, slipId: slip.id })}
    />
  );
}
