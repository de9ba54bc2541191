import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { RADII, SHADOWS, SPACING, TONES, type Tone } from '@/src/constants/theme';
import { createThemedStyles, useThemeColors } from '@/src/hooks/useTheme';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ButtonProps | false;
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  hint,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { foreground } = TONES[tone];
  const backgroundColor = useThemeColors()[tone === 'warning' ? 'accent' : foreground];

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.illustration}>
        <View style={[styles.halo, { backgroundColor }]} />
        <View style={[styles.card, styles.backCard]} />
        <View style={[styles.card, styles.frontCard]}>
          <Icon name={icon} size={36} color={foreground} />
        </View>
      </View>
      <Typography role="heading" variant="title" isCentered>
        {title}
      </Typography>
      <Typography variant="secondary" color="secondaryText" isCentered style={styles.hint}>
        {hint}
      </Typography>
      {action && <Button icon="add" {...action} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    paddingBottom: 56,
  },
  illustration: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xl,
  },
  halo: { position: 'absolute', width: 128, height: 128, borderRadius: 64, opacity: 0.13 },
  card: {
    position: 'absolute',
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
  },
  backCard: {
    opacity: 0.6,
    transform: [{ translateX: -8 }, { translateY: 6 }, { rotate: '-12deg' }],
  },
  frontCard: { boxShadow: SHADOWS.raised, transform: [{ translateX: 3 }] },
  hint: { marginTop: SPACING.sm, marginBottom: 20 },
}));
