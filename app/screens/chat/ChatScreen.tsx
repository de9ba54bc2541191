import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Screen } from '@/src/components/screen/Screen';
import { QueryView } from '@/src/components/states/QueryView';
import { SPACING } from '@/src/constants/theme';
import { getConversationTitle } from '@/src/features/chat/conversationRules';
import { useConversation } from '@/src/features/chat/useConversations';
import { useTypingUser } from '@/src/features/chat/useTyping';
import { useTranslation } from '@/src/i18n';
import { ChatSkeleton } from './components/ChatSkeleton';
import { ConversationView } from './components/ConversationView';

export function ChatScreen({ route, navigation }: RootStackScreenProps<'Chat'>): ReactElement {
  const { conversationId, sequenceNumber } = route.params;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const query = useConversation(conversationId);
  const typingUser = useTypingUser(conversationId);
  const memberCount =
    query.data?.kind === 'group'
      ? t('members.count', { count: query.data.memberIds.length })
      : undefined;

  return (
    // The offset takes back the composer's padding for the home indicator, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={Math.min(SPACING.sm - bottom, 0)}
      style={styles.screen}
    >
      <Screen
        title={query.data ? getConversationTitle(query.data) : t('chat.title')}
        subtitle={typingUser ? t('chat.typing', { name: typingUser.displayName }) : memberCount}
        actions={[
          query.data && {
            icon: 'ellipsis-horizontal',
            label: t('chat.details.title'),
            onPress: () => navigation.navigate('ChatDetails', { conversationId }),
          },
        ]}
      >
        <QueryView query={query} skeleton={<ChatSkeleton />}>
          {(conversation) => (
            <ConversationView
              key={`${conversationId}:${sequenceNumber}`}
              conversation={conversation}
              linkedSequenceNumber={Number(sequenceNumber) || undefined}
            />
          )}
        </QueryView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
