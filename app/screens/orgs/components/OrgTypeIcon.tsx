import type { ReactElement } from 'react';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import type { TileColor } from '@/src/constants/theme';
import type { OrgType } from '@/src/services/api/generated';

const TILES: Record<OrgType, { icon: IconName; color: TileColor }> = {
  company: { icon: 'business', color: 'blue' },
  association: { icon: 'people', color: 'teal' },
  school: { icon: 'school', color: 'indigo' },
  family: { icon: 'home', color: 'green' },
};

export function OrgTypeIcon({ type }: { type: OrgType }): ReactElement {
  return <IconTile {...TILES[type]} />;
}
