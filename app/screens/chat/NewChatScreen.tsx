import type { ReactElement } from 'react';
import { MemberPickerList } from '@/app/components/members/MemberPickerList';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { RowGroup } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { openDirectConversation } from '@/src/features/chat/conversationWrites';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { UserSummary } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function NewChatScreen({ navigation }: RootStackScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const org = useCurrentOrg();
  const user = useCurrentUser();

  async function openChat(peer: UserSummary): Promise<void> {
    const conversationId = await dispatch(openDirectConversation(org.id, peer));
    navigation.replace('Chat', { conversationId });
  }

  return (
    <Screen title={t('chat.newChat')}>
      <MemberPickerList
        excludedIds={[user.id]}
        onPress={(peer) => runAction(() => openChat(peer))}
        header={
          <RowGroup>
            <ListRow
              leading={<IconTile icon="people" size={36} />}
              title={t('chat.newGroup')}
              hasChevron
              onPress={() => navigation.replace('NewGroup')}
            />
            {isAdmin(org) && (
              <ListRow
                leading={<IconTile icon="person-add" size={36} />}
                title={t('members.invite')}
                hasChevron
                onPress={() => navigation.navigate('Invite')}
              />
            )}
          </RowGroup>
        }
      />
    </Screen>
  );
}
