import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { EmptyState } from '@/src/components/states/EmptyState';
import { useMemberSearch } from '@/src/features/members/useMemberSearch';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';

/** The first screen of a new org, whose creator has nobody to write to yet. */
export function NoChats(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { memberCount } = useMemberSearch('');
  const isOnlyMember = isAdmin(useCurrentOrg()) && memberCount === 1;

  return (
    <EmptyState
      icon="chatbubbles"
      title={t('chat.empty.title')}
      hint={t(isOnlyMember ? 'chat.empty.inviteHint' : 'chat.empty.hint')}
      action={
        isOnlyMember
          ? { label: t('members.invite'), onPress: () => navigation.navigate('Invite') }
          : { label: t('chat.newChat'), onPress: () => navigation.navigate('NewChat') }
      }
    />
  );
}
