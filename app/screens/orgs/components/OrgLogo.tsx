import type { ReactElement } from 'react';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { MediaImage } from '@/src/components/MediaImage';
import type { TileColor } from '@/src/constants/theme';
import type { OrgType } from '@/src/services/api/generated';

const TILES: Record<OrgType, { icon: IconName; color: TileColor }> = {
  company: { icon: 'business', color: 'blue' },
  association: { icon: 'people', color: 'teal' },
  school: { icon: 'school', color: 'indigo' },
  family: { icon: 'home', color: 'green' },
};

interface OrgLogoProps {
  type: OrgType;
  logoUrl?: string | null;
  size?: number;
}

/** The org's logo, or the icon of its type when it has none. */
export function OrgLogo({ type, logoUrl, size = 44 }: OrgLogoProps): ReactElement {
  if (!logoUrl) return <IconTile {...TILES[type]} size={size} />;
  return (
    <MediaImage url={logoUrl} style={{ width: size, height: size, borderRadius: size * 0.3 }} />
  );
}
