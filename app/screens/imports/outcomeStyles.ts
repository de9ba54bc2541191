import type { ProportionSegment } from '@/src/components/charts/ProportionBar';
import type { Tone } from '@/src/constants/theme';
import type { ImportOutcome } from '@/src/services/api/generated';

export const OUTCOMES: ImportOutcome[] = ['added', 'updated', 'skipped', 'invalid'];

export const OUTCOME_STYLES: Record<
  ImportOutcome,
  { tone: Tone; color: ProportionSegment['color'] }
> = {
  added: { tone: 'success', color: 'green' },
  updated: { tone: 'info', color: 'blue' },
  skipped: { tone: 'warning', color: 'orange' },
  invalid: { tone: 'danger', color: 'red' },
};
