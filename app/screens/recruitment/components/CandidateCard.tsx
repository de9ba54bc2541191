import dayjs from 'dayjs';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SyncTag } from '@/app/components/SyncTag';
import { useOpenAttachment } from '@/app/hooks/useOpenAttachment';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { Column, Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, SPACING } from '@/src/constants/theme';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { Candidate } from '@/src/services/api/generated';
import type { DragHandlers } from '../useBoardDrag';
import { useCandidateMoves } from '../useCandidateMoves';
import { StarRating } from './StarRating';

const DRAG_ACTIVATION_MS = 350;
// Shorter than the activation, so that the end of a drag does not count as a press.
const LONG_PRESS_MS = 300;

interface CandidateCardProps extends DragHandlers {
  candidate: PendingRecord<Candidate>;
  isDragged: boolean;
}

export function CandidateCard({
  candidate,
  isDragged,
  onDrag,
  onDrop,
}: CandidateCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const openAttachment = useOpenAttachment();
  const { showStageMenu } = useCandidateMoves();
  const { id, openingId, name, resume } = candidate;
  const dayCount = dayjs()
    .startOf('day')
    .diff(dayjs(candidate.stageChangedAt).startOf('day'), 'day');

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(DRAG_ACTIVATION_MS)
    .onStart(({ absoluteX: x, absoluteY: y }) => onDrag(candidate, { x, y }))
    .onUpdate(({ absoluteX: x, absoluteY: y }) => onDrag(candidate, { x, y }))
    .onEnd(({ absoluteX: x, absoluteY: y }, isCompleted) =>
      onDrop(candidate, isCompleted ? { x, y } : null),
    );

  return (
    <View style={[styles.card, isDragged && styles.dragged]}>
      <Row gap="xs">
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragTarget}>
            <Touchable
              delayLongPress={LONG_PRESS_MS}
              onLongPress={() => selectionAsync()}
              onPress={() => navigation.navigate('Candidate', { openingId, candidateId: id })}
            >
              <Row gap="md">
                <Avatar person={{ id, displayName: name }} size={40} />
                <Column isFlexible>
                  <Typography weight="semibold" numberOfLines={2}>
                    {name}
                  </Typography>
                  <Typography variant="caption" color="secondaryText">
                    {dayCount > 0
                      ? t('recruitment.daysInStage', { count: dayCount })
                      : t('recruitment.sinceToday')}
                  </Typography>
                </Column>
              </Row>
            </Touchable>
          </View>
        </GestureDetector>
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          label={t('recruitment.moveCandidate', { name })}
          onPress={() => showStageMenu(candidate)}
        />
      </Row>
      <Row canWrap style={styles.footer}>
        <StarRating rating={candidate.rating} />
        <SyncTag entry={candidate.outboxEntry} />
        {resume && (
          <Touchable hitSlop={SPACING.md} onPress={() => openAttachment(resume)}>
            <Row gap="xs">
              <Icon name="document-text-outline" size={16} color="link" />
              <Typography variant="secondary" weight="semibold" color="link">
                {t('recruitment.resume')}
              </Typography>
            </Row>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    paddingEnd: 0,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  dragged: { opacity: 0.4 },
  dragTarget: { flex: 1 },
  footer: { justifyContent: 'space-between', paddingEnd: SPACING.md },
}));
