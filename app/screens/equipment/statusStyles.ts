import type { IconName } from '@/src/components/Icon';
import type { Tone } from '@/src/constants/theme';
import type { EquipmentStatus } from '@/src/services/api/generated';

export const STATUS_STYLES: Record<EquipmentStatus, { icon: IconName; tone: Tone }> = {
  available: { icon: 'checkmark-circle', tone: 'success' },
  issued: { icon: 'person', tone: 'info' },
  repair: { icon: 'build', tone: 'warning' },
  retired: { icon: 'archive', tone: 'neutral' },
};
