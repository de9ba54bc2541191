import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { FONT_FAMILIES } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import type { Excerpt } from '@/src/services/api/generated';
import { Typography, type TypographyProps } from './Typography';

/** A search result's excerpt with its match marked. */
export function HighlightedText({
  excerpt,
  ...typographyProps
}: TypographyProps & { excerpt: Excerpt }): ReactElement {
  const styles = useStyles();
  return (
    <Typography {...typographyProps}>
      {excerpt.map(({ text, isMatch }, index) => (
        <Text key={index} style={isMatch && styles.match}>
          {text}
        </Text>
      ))}
    </Typography>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    fontFamily: FONT_FAMILIES.semibold,
    color: colors.link,
    backgroundColor: colors.linkTint,
  },
}));
