import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { Icon } from '@/src/components/Icon';
import { Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import {
  FONT_FAMILIES,
  MAX_BAR_FONT_SCALE,
  RADII,
  SPACING,
  TEXT_STYLES,
  TONES,
} from '@/src/constants/theme';
import {
  appendLocation,
  describeEventTime,
  formatTimeRange,
} from '@/src/features/events/eventText';
import type { PendingEvent } from '@/src/features/events/pendingEvents';
import { splitTitle } from '@/src/features/events/titleLines';
import { useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { findEventStatus } from '../eventStatus';
import { useOpenEvent } from '../useOpenEvent';

interface EventBlockProps {
  event: PendingEvent;
  /** For the narrow columns of a week, which show only the title. */
  isCompact: boolean;
  /** How many lines of text fit. */
  lineCount: number;
  style: ViewStyle;
}

/** Uses `Text`, since `Typography` adds lines to large text and a block's height is fixed. */
export function EventBlock({ event, isCompact, lineCount, style }: EventBlockProps): ReactElement {
  const localization = useTranslation();
  const colors = useThemeColors();
  const openEvent = useOpenEvent();
  const status = findEventStatus(event);
  const statusText = status && localization.t(status.labelKey);
  const { foreground, background } = TONES[status?.tone ?? (event.recurrence ? 'success' : 'info')];
  const color = colors[foreground];
  const description = appendLocation(describeEventTime(localization, event), event);
  const titleSegments = splitTitle(event.title, isCompact ? Math.max(lineCount, 1) : 1);

  return (
    <Touchable
      aria-label={[event.title, description, statusText].filter(Boolean).join(' · ')}
      onPress={() => openEvent(event)}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.block,
          isCompact && styles.compactBlock,
          { backgroundColor: colors[background], borderStartColor: color },
        ]}
      >
        <Row gap="xs">
          <View style={styles.titleLines}>
            {titleSegments.map((segment, index) => (
              <Text
                key={index}
                numberOfLines={segment.lineCount}
                maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
                style={[
                  isCompact ? styles.compactTitle : styles.title,
                  { color },
                  event.ownResponse === 'declined' && styles.declinedTitle,
                ]}
              >
                {segment.text}
              </Text>
            ))}
          </View>
          {status && !isCompact && <Icon name={status.icon} size={15} color={foreground} />}
        </Row>
        {!isCompact && lineCount > 1 && (
          <Text numberOfLines={lineCount - 1} style={[TEXT_STYLES.caption, { color }]}>
            {[appendLocation(formatTimeRange(localization, event), event), statusText]
              .filter(Boolean)
              .join('\n')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 1 },
  block: {
    flexGrow: 1,
    flexShrink: 1,
    paddingStart: 10,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderStartWidth: 3,
    borderRadius: RADII.tag,
    overflow: 'hidden',
  },
  compactBlock: { paddingStart: 2, paddingEnd: 0, borderStartWidth: 2, borderRadius: 4 },
  titleLines: { flexShrink: 1 },
  title: { ...TEXT_STYLES.secondary, fontFamily: FONT_FAMILIES.semibold },
  compactTitle: { fontFamily: FONT_FAMILIES.medium, fontSize: 10, lineHeight: 13 },
  declinedTitle: { textDecorationLine: 'line-through' },
});
