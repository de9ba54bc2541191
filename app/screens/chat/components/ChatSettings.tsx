import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConversationAvatar } from '@/app/components/chat/ConversationAvatar';
import { MemberPickerSheet } from '@/app/components/members/MemberPickerSheet';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { RowGroup } from '@/src/components/Card';
import { SwitchRow } from '@/src/components/form/SwitchField';
import { Column } from '@/src/components/Layout';
import { ListRow } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Typography } from '@/src/components/Typography';
import { getConversationTitle } from '@/src/features/chat/conversationRules';
import {
  addGroupMembers,
  leaveGroup,
  updateConversation,
} from '@/src/features/chat/conversationWrites';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { Conversation, UserSummary } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function ChatSettings({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { confirmAction } = useWriteActions();
  const user = useCurrentUser();
  const [isAddingMembers, setIsAddingMembers] = useState(false);
  const title = getConversationTitle(conversation);

  function addMembers(people: UserSummary[]): void {
    if (people.length === 0) return;
    runAction(() => dispatch(addGroupMembers(conversation, people)), t('chat.details.added'));
  }

  function confirmLeaving(): void {
    confirmAction(
      {
        icon: 'exit',
        title: t('chat.details.leaveTitle', { title }),
        message: t(
          conversation.canManage ? 'chat.details.leaveAsManager' : 'chat.details.leaveMessage',
        ),
        confirmLabel: t('chat.details.leave'),
        isDestructive: true,
      },
      () => {
        navigation.popToTop();
        return dispatch(leaveGroup(conversation, user.id));
      },
    );
  }

  return (
    <>
      <Column gap="sm" style={styles.heading}>
        <ConversationAvatar conversation={conversation} size={72} />
        <Typography variant="title" isCentered>
          {title}
        </Typography>
      </Column>
      <RowGroup>
        <ListRow
          icon="search-outline"
          title={t('search.inChat')}
          hasChevron
          onPress={() =>
            navigation.push('SearchResults', {
              type: 'messages',
              searchText: '',
              conversationId: conversation.id,
            })
          }
        />
        <ListRow
          icon="images-outline"
          title={t('chat.sharedMedia.title')}
          hasChevron
          onPress={() => navigation.navigate('SharedMedia', { conversationId: conversation.id })}
        />
        <SwitchRow
          icon="bookmark-outline"
          title={t('chat.pin')}
          value={conversation.isPinned}
          onChange={(isPinned) =>
            runAction(() => dispatch(updateConversation(conversation, { isPinned })))
          }
        />
        <SwitchRow
          icon="notifications-off-outline"
          title={t('chat.mute')}
          value={conversation.isMuted}
          onChange={(isMuted) =>
            runAction(() => dispatch(updateConversation(conversation, { isMuted })))
          }
        />
      </RowGroup>
      {conversation.kind === 'group' && (
        <RowGroup>
          {conversation.canManage && (
            <ListRow
              icon="create-outline"
              title={t('chat.details.rename')}
              hasChevron
              onPress={() => navigation.navigate('RenameGroup', { group: conversation })}
            />
          )}
          {conversation.canManage && (
            <ListRow
              icon="person-add-outline"
              title={t('chat.details.addMembers')}
              hasChevron
              onPress={() => setIsAddingMembers(true)}
            />
          )}
          <ListRow
            icon="exit-outline"
            title={t('chat.details.leave')}
            isDestructive
            onPress={() => runAction(confirmLeaving)}
          />
        </RowGroup>
      )}
      <MemberPickerSheet
        isVisible={isAddingMembers}
        onClose={() => setIsAddingMembers(false)}
        title={t('chat.details.addMembers')}
        excludedIds={conversation.memberIds}
        onConfirm={addMembers}
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' } });
