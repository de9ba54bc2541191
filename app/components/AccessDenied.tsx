import type { ReactElement } from 'react';
import { EmptyState } from '@/src/components/states/EmptyState';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { useGetMemberQuery } from '@/src/services/api/generated';
import { useOpenDirectChat } from '../hooks/useOpenDirectChat';

export function AccessDenied({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const user = useCurrentUser();
  const { data: owner } = useGetMemberQuery(
    { orgId: org.id, userId: org.ownerId },
    { skip: org.ownerId === user.id },
  );
  const openDirectChat = useOpenDirectChat();

  return (
    <EmptyState
      icon="lock-closed"
      tone="warning"
      title={t('common.denied.title')}
      hint={hint ?? t('common.denied.hint', { org: org.name })}
      action={
        owner && {
          label: t('common.denied.messageAdmin'),
          icon: 'chatbubble-outline',
          onPress: () => openDirectChat(owner),
        }
      }
    />
  );
}
