import type { ReactElement } from 'react';
import { useOpenDirectChat } from '@/app/hooks/useOpenDirectChat';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { Tag } from '@/src/components/Tag';
import { describeJob } from '@/src/features/members/memberText';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { Member } from '@/src/services/api/generated';

export function MemberRow({ member }: { member: Member }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const openDirectChat = useOpenDirectChat();
  const isCurrentUser = useCurrentUser().id === member.id;

  return (
    <ListRow
      leading={<Avatar person={member} />}
      title={member.displayName}
      subtitle={describeJob(member)}
      trailing={member.role === 'admin' && <Tag tone="info" label={t('members.roles.admin')} />}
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
