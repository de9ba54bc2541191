import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING, TONES, type Tone } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import { Row, StackingRow } from '../Layout';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  text: string;
  action?: { label: string; onPress: () => void } | false;
  /** For a notice above the scrolling content: it gets the screen's margins and stays low. */
  isBanner?: boolean;
}

/** A short tinted message within a screen. */
export function Notice({
  tone,
  icon = 'alert-circle-outline',
  text,
  action,
  isBanner,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useThemeColors()[background];
  const Content = isBanner ? Row : StackingRow;
  const textProps = {
    variant: 'secondary',
    color: foreground,
    maxFontSizeMultiplier: isBanner ? MAX_BAR_FONT_SCALE : undefined,
  } as const;

  return (
    <Row style={[styles.notice, isBanner && styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={foreground} />
      <Content isFlexible style={styles.content}>
        <Typography {...textProps} role="alert" weight="medium" style={styles.text}>
          {text}
        </Typography>
        {action && (
          <Touchable onPress={() => action.onPress()} hitSlop={SPACING.md}>
            <Typography {...textProps} weight="semibold">
              {action.label}
            </Typography>
          </Touchable>
        )}
      </Content>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: RADII.control },
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
  content: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
