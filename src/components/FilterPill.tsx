import type { ReactElement } from 'react';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface FilterPillProps {
  label: string;
  /** Replaces `label` while the filter is set. */
  valueLabel: string | undefined;
  icon?: IconName;
  onPress: () => void;
}

export function FilterPill({
  label,
  valueLabel,
  icon = 'chevron-down',
  onPress,
}: FilterPillProps): ReactElement {
  const styles = useStyles();
  const color = valueLabel ? 'onPrimary' : 'secondaryText';
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueLabel}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={[styles.pill, valueLabel !== undefined && styles.selected]}
    >
      <Typography
        variant="secondary"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {valueLabel ?? label}
      </Typography>
      <Icon name={icon} size={14} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
