import type { ReactElement } from 'react';
import { AttentionDot } from '@/src/components/Badge';
import { useWaitingCount } from '@/src/features/approvals/requests';

export function AffairsIndicator(): ReactElement | null {
  return useWaitingCount() > 0 ? <AttentionDot /> : null;
}
