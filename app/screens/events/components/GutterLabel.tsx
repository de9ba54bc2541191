import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/src/constants/theme';

export const GUTTER_WIDTH = 52;

/** Text in the column before the calendar's days. */
export function GutterLabel({
  text,
  style,
}: {
  text: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View aria-hidden style={[styles.gutter, style]}>
      <Typography
        adjustsFontSizeToFit
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { width: GUTTER_WIDTH, alignItems: 'flex-end', paddingEnd: SPACING.sm },
});
