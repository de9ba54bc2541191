import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Avatar, type AvatarPerson } from './Avatar';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface TimelineItemProps {
  person: AvatarPerson;
  caption: string;
  trailing?: ReactNode;
  text?: string | null;
  isLast: boolean;
}

/** One step, comment or log entry inside a `Card`, joined to the next by a line. */
export function TimelineItem({
  person,
  caption,
  trailing,
  text,
  isLast,
}: TimelineItemProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <Avatar person={person} size={36} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column isFlexible gap="xs" style={!isLast && styles.spacedContent}>
        <Row>
          <Column isFlexible>
            <Typography variant="secondary" weight="semibold" numberOfLines={1}>
              {person.displayName}
            </Typography>
            <Typography variant="caption" color="secondaryText">
              {caption}
            </Typography>
          </Column>
          {!hasLargeText && trailing}
        </Row>
        {hasLargeText && trailing && <Row canWrap>{trailing}</Row>}
        {Boolean(text) && (
          <View style={styles.bubble}>
            <Typography selectable variant="secondary">
              {text}
            </Typography>
          </View>
        )}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.sm,
    backgroundColor: colors.fill,
  },
  spacedContent: { paddingBottom: SPACING.xs },
  bubble: {
    marginTop: 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.tag,
    backgroundColor: colors.background,
  },
}));
