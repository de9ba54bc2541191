import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import type { SheetAction } from '@/src/components/overlays/ActionSheet';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useTranslation } from '@/src/i18n';
import {
  useReinstateMemberMutation,
  useUpdateMemberMutation,
  type Member,
} from '@/src/services/api/generated';
import { useWriteActions } from './useWriteActions';

const ROLES = [
  { role: 'admin', icon: 'shield-checkmark-outline' },
  { role: 'editor', icon: 'newspaper-outline' },
  { role: 'member', icon: 'person-outline' },
] as const;

/** Returns a function that opens the sheet of what an admin can do with a member. */
export function useMemberActions(): (member: Member) => void {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { showActions } = useFeedback();
  const { confirmAction } = useWriteActions();
  const [updateMember] = useUpdateMemberMutation();
  const [reinstateMember] = useReinstateMemberMutation();

  function listRoleActions({
    orgId,
    userId,
    displayName: name,
    role: currentRole,
  }: Member): SheetAction[] {
    return ROLES.filter(({ role }) => role !== currentRole).map(({ role, icon }) => ({
      label: t(`members.setRole.${role}`),
      icon,
      onPress: () =>
        confirmAction(
          {
            icon,
            title: t('members.setRole.title', { name }),
            message: t(`members.roleHints.${role}`),
            confirmLabel: t(`members.setRole.${role}`),
            successText: t('members.setRole.done'),
          },
          () => updateMember({ orgId, userId, body: { role } }).unwrap(),
        ),
    }));
  }

  function listAccessActions(member: Member): SheetAction[] {
    const { orgId, userId, displayName: name } = member;
    const reinstateAction: SheetAction = {
      label: t('members.reinstate.action'),
      icon: 'person-add-outline',
      onPress: () =>
        confirmAction(
          {
            icon: 'person-add',
            title: t('members.reinstate.title', { name }),
            message: t('members.reinstate.message'),
            confirmLabel: t('members.reinstate.action'),
            successText: t('members.reinstate.done', { name }),
          },
          () => reinstateMember({ orgId, userId }).unwrap(),
        ),
    };
    const removeAction: SheetAction = {
      label: t('members.remove.action'),
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => navigation.navigate('Offboarding', { person: member }),
    };
    return member.status === 'left'
      ? [reinstateAction]
      : [...listRoleActions(member), removeAction];
  }

  return (member) =>
    showActions({
      title: member.displayName,
      actions: [
        member.status === 'active' && {
          label: t('members.editJob'),
          icon: 'briefcase-outline',
          onPress: () => navigation.navigate('MemberJob', { member }),
        },
        ...(member.canChangeAccess ? listAccessActions(member) : []),
      ],
    });
}
