import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TILE_COLORS, type TileColor } from '@/src/constants/theme';
import { getInitials } from '@/src/utils/text';
import { MediaImage } from './MediaImage';
import { Typography } from './Typography';

const AVATAR_COLORS: TileColor[] = ['navy', 'green', 'indigo', 'steel', 'amber', 'teal', 'magenta'];

/** The same id always gets the same colour. */
export function pickTileColor(id: string): TileColor {
  const hash = Array.from(id).reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 997,
    0,
  );
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? 'navy';
}

export interface AvatarPerson {
  id: string;
  displayName: string;
  avatarUrl?: string | null;
}

export function Avatar({
  person,
  size = 44,
}: {
  person: AvatarPerson;
  size?: number;
}): ReactElement {
  const backgroundColor = TILE_COLORS[pickTileColor(person.id)];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Typography
        allowFontScaling={false}
        weight="semibold"
        color="onPrimary"
        style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(person.displayName)}
      </Typography>
      {person.avatarUrl ? (
        <MediaImage url={person.avatarUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
