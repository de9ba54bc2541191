import type { ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { Tag } from '@/src/components/Tag';
import { removeGroupMember } from '@/src/features/chat/conversationWrites';
import { useTranslation } from '@/src/i18n';
import type { Conversation, UserSummary } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function ParticipantRow({
  conversation,
  person,
}: {
  conversation: Conversation;
  person: UserSummary;
}): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { confirmAction } = useWriteActions();
  const name = person.displayName;
  const isManager = person.id === conversation.managerId;

  function confirmRemoval(): void {
    confirmAction(
      {
        icon: 'person-remove',
        title: t('chat.details.removeTitle', { name }),
        message: t('chat.details.removeMessage'),
        confirmLabel: t('chat.details.removeMember'),
        isDestructive: true,
      },
      () => dispatch(removeGroupMember(conversation, person)),
    );
  }

  return (
    <ListRow
      leading={<Avatar person={person} size={36} />}
      title={name}
      hasChevron={conversation.kind === 'direct'}
      tag={isManager && <Tag tone="info" label={t('chat.details.manager')} />}
      action={
        conversation.canManage &&
        !isManager && (
          <IconButton
            icon="remove-circle-outline"
            size={22}
            label={t('common.removeItem', { name })}
            onPress={confirmRemoval}
          />
        )
      }
      onPress={() => navigation.navigate('MemberProfile', { userId: person.id })}
    />
  );
}
