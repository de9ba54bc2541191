import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { ManagementTile } from '@/src/components/ManagementTile';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useHrFigures } from '../useHrFigures';

export function HrTile(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const isLocked = !isAdmin(useCurrentOrg());
  const { peopleText, openingsText } = useHrFigures();
  const figures = [peopleText, openingsText].filter(Boolean).join(' · ') || t('hr.caption');

  return (
    <ManagementTile
      title={t('hr.title')}
      caption={isLocked ? t('hr.adminsOnly') : figures}
      icon="people"
      color="navy"
      isLocked={isLocked}
      onPress={() => navigation.navigate('HrHome')}
    />
  );
}
