import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/src/components/Icon';
import { Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, SPACING, TONES, type Tone } from '@/src/constants/theme';
import { setReaction } from '@/src/features/chat/messageWrites';
import { useCurrentUser } from '@/src/features/profile/profile';
import { createThemedStyles, useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { Message, ReactionType } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

interface ReactionOption {
  type: ReactionType;
  icon: IconName;
  tone: Tone;
}

const REACTIONS: ReactionOption[] = [
  { type: 'like', icon: 'thumbs-up', tone: 'info' },
  { type: 'love', icon: 'heart', tone: 'danger' },
  { type: 'smile', icon: 'happy', tone: 'warning' },
  { type: 'sad', icon: 'sad', tone: 'warning' },
  { type: 'done', icon: 'checkmark-circle', tone: 'success' },
  { type: 'question', icon: 'help-circle', tone: 'neutral' },
];

interface ReactionButtonProps {
  message: Message;
  option: ReactionOption;
  iconSize: number;
  style: StyleProp<ViewStyle>;
  onChange?: () => void;
  children?: ReactNode;
}

function listReactorIds(message: Message, type: ReactionType): string[] {
  return message.reactions.find((reaction) => reaction.type === type)?.userIds ?? [];
}

function ReactionButton({
  message,
  option,
  iconSize,
  style,
  onChange,
  children,
}: ReactionButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const reactorIds = listReactorIds(message, option.type);
  const isSelected = reactorIds.includes(useCurrentUser().id);
  const { foreground, background } = TONES[option.tone];

  function toggleReaction(): void {
    onChange?.();
    runAction(() => dispatch(setReaction(message, option.type, !isSelected)));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${t(`chat.reactions.${option.type}`)} ${reactorIds.length}`}
      hitSlop={{ top: 10, bottom: 10 }}
      onPress={toggleReaction}
      style={[
        style,
        {
          backgroundColor: colors[background],
          borderColor: colors[isSelected ? foreground : background],
        },
      ]}
    >
      <Icon name={option.icon} size={iconSize} color={foreground} />
      {children}
    </Touchable>
  );
}

export function ReactionChips({ message }: { message: Message }): ReactElement {
  const styles = useStyles();
  return (
    <Row canWrap gap="xs">
      {REACTIONS.filter(({ type }) => listReactorIds(message, type).length > 0).map((option) => (
        <ReactionButton
          key={option.type}
          message={message}
          option={option}
          iconSize={14}
          style={styles.chip}
        >
          <Typography variant="caption" weight="semibold" color={TONES[option.tone].foreground}>
            {listReactorIds(message, option.type).length}
          </Typography>
        </ReactionButton>
      ))}
    </Row>
  );
}

export function ReactionPicker({
  message,
  onChange,
}: {
  message: Message;
  onChange: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.picker}>
      {REACTIONS.map((option) => (
        <ReactionButton
          key={option.type}
          message={message}
          option={option}
          iconSize={24}
          style={styles.option}
          onChange={onChange}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  picker: {
    justifyContent: 'space-between',
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  option: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
}));
