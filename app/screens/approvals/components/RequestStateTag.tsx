import type { ReactElement } from 'react';
import { Tag } from '@/src/components/Tag';
import type { Tone } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';

const STATE_TONES = {
  pending: 'warning',
  ownTurn: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  submitted: 'neutral',
  reassigned: 'info',
} satisfies Record<string, Tone>;

/** The state of a request, or of one entry in its timeline. */
export type DisplayedState = keyof typeof STATE_TONES;

export function RequestStateTag({ state }: { state: DisplayedState }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={STATE_TONES[state]} label={t(`approvals.states.${state}`)} />;
}
