import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Icon } from '@/src/components/Icon';
import { Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { DARK_COLORS, LIGHT_COLORS } from '@/src/constants/theme';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Gives the preview a phone's safe-area insets, status bar and home indicator. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      <Row aria-hidden gap="xs" style={styles.statusBar}>
        <Typography
          allowFontScaling={false}
          weight="semibold"
          color="onPrimary"
          style={styles.time}
        >
          9:41
        </Typography>
        <Icon name="cellular" size={16} color="onPrimary" />
        <Icon name="wifi" size={17} color="onPrimary" />
        <Icon name="battery-full" size={24} color="onPrimary" />
      </Row>
      <View style={[styles.homeIndicator, { backgroundColor: colors.text }]} />
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  statusBar: { position: 'absolute', top: 14, start: 34, end: 28, pointerEvents: 'none' },
  time: { flex: 1 },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
    pointerEvents: 'none',
  },
});
