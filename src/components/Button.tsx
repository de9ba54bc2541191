import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, type ColorName } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { useThemeColors } from '@/src/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'linkTint', foreground: 'link' },
  surface: { background: 'surface', foreground: 'link' },
  neutral: { background: 'fill', foreground: 'secondaryText' },
  danger: { background: 'dangerFill', foreground: 'onPrimary' },
  dangerTinted: { background: 'dangerTint', foreground: 'danger' },
  link: { background: null, foreground: 'link' },
  plain: { background: null, foreground: 'secondaryText' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` with its siblings. With large text, `canWrap` lets them wrap. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  isFlexible,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { background, foreground } = VARIANTS[variant];
  const hasLargeText = useHasLargeText();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? SPACING.xs : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isCompact && styles.compact,
        isFlexible && [styles.flexible, { flexBasis: hasLargeText ? 'auto' : 0 }],
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && !hasLargeText && <Icon name={icon} size={18} color={foreground} />}
      <Typography
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: 36, paddingHorizontal: SPACING.md },
  flexible: { alignSelf: 'stretch', flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
