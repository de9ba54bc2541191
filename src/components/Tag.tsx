import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES, type Tone } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useTheme';
import { Typography } from './Typography';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useThemeColors()[background];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Typography variant="caption" weight="semibold" color={foreground} numberOfLines={1}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.tag,
  },
});
