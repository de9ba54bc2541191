import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { EmptyState } from '@/src/components/states/EmptyState';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';

export function NoRuleState(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const canCreate = isAdmin(useCurrentOrg());

  return (
    <EmptyState
      icon="location"
      title={t('attendance.noRule.title')}
      hint={t(canCreate ? 'attendance.noRule.adminHint' : 'attendance.noRule.memberHint')}
      action={
        canCreate && {
          label: t('attendance.rules.add'),
          onPress: () => navigation.navigate('AttendanceRuleForm', { isDefault: true }),
        }
      }
    />
  );
}
