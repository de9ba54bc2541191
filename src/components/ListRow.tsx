import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

/** The `numberOfLines` value that disables truncation. */
export const UNLIMITED_LINE_COUNT = 0;
/** A count fits beside the title at any text size. */
const MAX_INLINE_VALUE_LENGTH = 3;

interface RowFrameProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'> {
  leading?: ReactNode;
  /** A control with its own action. It sits beside the row's button, so screen readers reach both. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The padding, separator and press handling of a row, for rows with their own content. */
export function RowFrame({
  leading,
  action,
  children,
  onPress,
  ...touchableProps
}: RowFrameProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={[styles.cell, styles.content, Boolean(action) && styles.contentBeforeAction]}>
        {children}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...touchableProps} onPress={() => onPress()} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action && <View style={[styles.cell, styles.action]}>{action}</View>}
    </View>
  );
}

export interface ListRowProps extends RowFrameProps {
  title: string;
  /** A plain icon in place of `leading`. Large text takes its space. */
  icon?: IconName;
  isDestructive?: boolean;
  subtitle?: string | null;
  subtitleLineCount?: number;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A `Tag` or other text-sized content. Like `value`, it moves below the title when text is large. */
  tag?: ReactNode;
  /** Content of a fixed size, such as a selection mark, which always stays at the end. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  icon,
  isDestructive,
  subtitle,
  subtitleLineCount,
  value,
  tag,
  trailing,
  hasChevron,
  leading,
  ...frameProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const plainIcon = icon && !hasLargeText && (
    <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'link'} />
  );
  const isValueStacked = hasLargeText && (value?.length ?? 0) > MAX_INLINE_VALUE_LENGTH;
  const minLineCount = hasLargeText ? 2 : 1;
  const valueText = Boolean(value) && (
    <Typography
      variant="secondary"
      color="secondaryText"
      numberOfLines={1}
      style={!isValueStacked && styles.value}
    >
      {value}
    </Typography>
  );
  return (
    <RowFrame {...frameProps} leading={leading ?? plainIcon}>
      <Column isFlexible>
        <Typography
          weight={subtitle ? 'semibold' : 'medium'}
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={subtitle ? minLineCount : 2}
        >
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography
            variant="secondary"
            color="secondaryText"
            numberOfLines={subtitleLineCount ?? minLineCount}
          >
            {subtitle}
          </Typography>
        )}
        {isValueStacked && valueText}
        {hasLargeText && tag && <View style={styles.stackedTag}>{tag}</View>}
      </Column>
      {!isValueStacked && valueText}
      {!hasLargeText && tag}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </RowFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  main: { flex: 1, flexDirection: 'row', paddingStart: SPACING.lg, minHeight: 54 },
  leading: { justifyContent: 'center', paddingEnd: SPACING.md, paddingVertical: SPACING.md },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.fill,
  },
  content: { flex: 1, gap: SPACING.sm, paddingEnd: SPACING.lg, paddingVertical: SPACING.md },
  contentBeforeAction: { paddingEnd: SPACING.xs },
  action: { paddingEnd: SPACING.md },
  value: { maxWidth: '50%' },
  stackedTag: { alignItems: 'flex-start', gap: SPACING.xs, paddingTop: SPACING.xs },
}));
