import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, TONES, type Tone } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  text: string;
  action?: { label: string; onPress: () => void } | false;
}

/** A tinted one-line message within a screen. */
export function Notice({
  tone,
  icon = 'alert-circle-outline',
  text,
  action,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useThemeColors()[background];

  return (
    <Row style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={foreground} />
      <Typography
        role="alert"
        variant="secondary"
        weight="medium"
        color={foreground}
        style={styles.text}
      >
        {text}
      </Typography>
      {action && (
        <Touchable onPress={() => action.onPress()} hitSlop={SPACING.sm} style={styles.action}>
          <Typography variant="secondary" weight="semibold" color={foreground}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: SIZES.touchTarget, paddingHorizontal: 14, borderRadius: RADII.control },
  text: { flex: 1, paddingVertical: SPACING.sm },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
