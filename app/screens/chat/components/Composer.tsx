import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ComposerInput } from '@/src/components/ComposerInput';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { Column, Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Typography } from '@/src/components/Typography';
import { MAX_MESSAGE_LENGTH } from '@/src/constants/limits';
import { SPACING } from '@/src/constants/theme';
import { summarizeContent } from '@/src/features/chat/messageText';
import { editMessage } from '@/src/features/chat/messageWrites';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { Conversation, Message } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { DraftInput } from './DraftInput';

export interface ComposerMode {
  type: 'reply' | 'edit';
  message: Message;
}

function ModeBar({
  mode: { type, message },
  onCancel,
}: {
  mode: ComposerMode;
  onCancel: () => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const currentMessage = useAppSelector((state) =>
    state.chat.timelines[message.conversationId]?.messages.findLast(({ id }) => id === message.id),
  );

  return (
    <Row gap="md" style={styles.modeBar}>
      <Icon name={type === 'reply' ? 'arrow-undo' : 'create'} color="link" />
      <Column isFlexible>
        <Typography variant="caption" weight="semibold" color="link" numberOfLines={1}>
          {type === 'reply'
            ? t('chat.replyingTo', { name: message.sender.displayName })
            : t('chat.editing')}
        </Typography>
        <Typography variant="secondary" color="secondaryText" numberOfLines={1}>
          {summarizeContent(currentMessage ?? message, t)}
        </Typography>
      </Column>
      <IconButton icon="close" size={20} label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

/** Has its own text, so that editing a message leaves the conversation's draft as it is. */
function EditInput({ message, onSave }: { message: Message; onSave: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const [text, setText] = useState(message.text);

  async function saveText(): Promise<void> {
    if (text.trim() !== message.text) await dispatch(editMessage(message, text.trim()));
    onSave();
  }

  return (
    <ComposerInput
      autoFocus
      label={t('chat.message')}
      maxLength={MAX_MESSAGE_LENGTH}
      value={text}
      onChangeText={setText}
      submitButton={{
        icon: 'checkmark',
        label: t('common.save'),
        onPress: () => runAction(saveText),
      }}
    />
  );
}

interface ComposerProps {
  conversation: Conversation;
  mode: ComposerMode | null;
  onModeEnd: () => void;
  onSend: () => void;
}

export function Composer({ conversation, mode, onModeEnd, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  function handleSend(): void {
    onModeEnd();
    onSend();
  }

  function renderInput(): ReactElement {
    if (mode?.type === 'edit') {
      return <EditInput key={mode.message.id} message={mode.message} onSave={onModeEnd} />;
    }
    if (conversation.canSend) {
      return (
        <DraftInput
          conversation={conversation}
          quotedMessage={mode?.message ?? null}
          onSend={handleSend}
        />
      );
    }
    return (
      <Typography variant="secondary" color="secondaryText" isCentered style={styles.closedNotice}>
        {t('chat.errors.recipient_left')}
      </Typography>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, SPACING.sm) }]}>
      {mode && <ModeBar mode={mode} onCancel={onModeEnd} />}
      {renderInput()}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    padding: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.fill,
    backgroundColor: colors.surface,
  },
  modeBar: { paddingStart: SPACING.md, paddingBottom: SPACING.xs },
  closedNotice: { padding: SPACING.sm },
}));
