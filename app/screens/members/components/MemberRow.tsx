import type { ReactElement, ReactNode } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import { useOpenDirectChat } from '@/app/hooks/useOpenDirectChat';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { Tag } from '@/src/components/Tag';
import { describeJob } from '@/src/features/members/memberText';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { Member } from '@/src/services/api/generated';

interface MemberRowProps {
  member: PendingRecord<Member>;
  /** Whether the member heads the department that is being browsed. */
  isHead: boolean;
}

function MemberTag({ member, isHead }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  if (member.outboxEntry) return <SyncTag entry={member.outboxEntry} />;
  if (isHead) return <Tag tone="success" label={t('departments.head')} />;
  return member.role === 'admin' && <Tag tone="info" label={t('members.roles.admin')} />;
}

export function MemberRow({ member, isHead }: MemberRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const openDirectChat = useOpenDirectChat();
  const isCurrentUser = useCurrentUser().id === member.id;

  return (
    <ListRow
      leading={<Avatar person={member} />}
      title={member.displayName}
      subtitle={describeJob(member)}
      tag={<MemberTag member={member} isHead={isHead} />}
      action={
        !isCurrentUser && (
          <IconButton
            icon="chatbubble-outline"
            color="link"
            background="linkTint"
            label={t('members.messagePerson', { name: member.displayName })}
            onPress={() => openDirectChat(member)}
          />
        )
      }
      onPress={() => navigation.navigate('MemberProfile', { userId: member.id })}
    />
  );
}
