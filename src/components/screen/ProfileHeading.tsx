import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Avatar, type AvatarPerson } from '../Avatar';
import { Row } from '../Layout';
import { Typography } from '../Typography';

const AVATAR_SIZE = 80;
export const AVATAR_OVERHANG = 42;

/** An avatar that overlaps the header's bottom edge. */
export function OverlappingAvatar({ person }: { person: AvatarPerson }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <Avatar person={person} size={AVATAR_SIZE} />
    </View>
  );
}

interface ProfileHeadingProps {
  name: string;
  subtitle?: string | null;
  tags?: ReactNode;
}

/** The first content under an `OverlappingAvatar`. */
export function ProfileHeading({ name, subtitle, tags }: ProfileHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Typography variant="title" isCentered>
        {name}
      </Typography>
      {Boolean(subtitle) && (
        <Typography variant="secondary" color="secondaryText" isCentered>
          {subtitle}
        </Typography>
      )}
      {tags && (
        <Row canWrap style={styles.tags}>
          {tags}
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignSelf: 'center',
    marginTop: SPACING.xs,
    marginBottom: -AVATAR_OVERHANG - 10,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  heading: { marginTop: -SPACING.md, marginBottom: SPACING.xs },
  tags: { justifyContent: 'center', marginTop: SPACING.sm },
}));
