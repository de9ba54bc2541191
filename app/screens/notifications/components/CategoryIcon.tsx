import type { ReactElement } from 'react';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import type { TileColor } from '@/src/constants/theme';
import type { NotificationCategory } from '@/src/services/api/generated';

const TILES: Record<NotificationCategory, { icon: IconName; color: TileColor }> = {
  messages: { icon: 'chatbubble', color: 'blue' },
  tasks: { icon: 'checkbox', color: 'green' },
  approvals: { icon: 'checkmark-done', color: 'amber' },
  news: { icon: 'newspaper', color: 'red' },
  circles: { icon: 'heart', color: 'magenta' },
  attendance: { icon: 'location', color: 'teal' },
  wallet: { icon: 'wallet', color: 'steel' },
  schedule: { icon: 'calendar', color: 'indigo' },
  organization: { icon: 'business', color: 'navy' },
  community: { icon: 'globe', color: 'indigo' },
};

export function CategoryIcon({
  category,
  size = 40,
}: {
  category: NotificationCategory;
  size?: number;
}): ReactElement {
  return <IconTile {...TILES[category]} size={size} />;
}
