import type { ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { ListRow } from '@/src/components/ListRow';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { useLeaveOrgMutation } from '@/src/services/api/generated';

export function LeaveOrgRow(): ReactElement | null {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const user = useCurrentUser();
  const { confirmAction } = useWriteActions();
  const [leaveOrg] = useLeaveOrgMutation();
  if (user.id === org.ownerId) return null;

  function confirmLeaving(): void {
    confirmAction(
      {
        icon: 'exit',
        title: t('orgs.leave.title', { org: org.name }),
        message: t('orgs.leave.message'),
        confirmLabel: t('orgs.leave.confirm'),
        isDestructive: true,
        successText: t('orgs.leave.done', { org: org.name }),
      },
      () => leaveOrg({ orgId: org.id }).unwrap(),
    );
  }

  return (
    <ListRow
      icon="person-remove-outline"
      title={t('orgs.leave.action')}
      isDestructive
      onPress={confirmLeaving}
    />
  );
}
