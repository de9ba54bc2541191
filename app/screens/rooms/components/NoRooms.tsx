import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { EmptyState } from '@/src/components/states/EmptyState';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';

export function NoRooms(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const canAddRooms = isAdmin(useCurrentOrg());

  return (
    <EmptyState
      icon="easel"
      title={t('rooms.empty.title')}
      hint={t(canAddRooms ? 'rooms.empty.adminHint' : 'rooms.empty.memberHint')}
      action={
        canAddRooms && { label: t('rooms.add'), onPress: () => navigation.navigate('RoomForm', {}) }
      }
    />
  );
}
