import { useState, type ReactElement } from 'react';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Icon } from './Icon';
import { OptionSheet } from './overlays/OptionSheet';
import type { Option } from './SegmentedControl';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface FilterMenuProps<Value> {
  label: string;
  /** The option that clears the filter, which sets `value` to undefined. */
  clearLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A pill that opens a sheet of options. Several of them combine into one filter. */
export function FilterMenu<Value>({
  label,
  clearLabel,
  options,
  value,
  onChange,
}: FilterMenuProps<Value>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const color = selectedOption ? 'onPrimary' : 'secondaryText';

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedOption?.label ?? clearLabel}
        hitSlop={SPACING.xs}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, selectedOption && styles.selected]}
      >
        <Typography
          variant="secondary"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {selectedOption?.label ?? label}
        </Typography>
        <Icon name="chevron-down" size={14} color={color} />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[{ value: undefined, label: clearLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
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
