import type { ReactElement } from 'react';
import { Tag } from '@/src/components/Tag';
import type { Tone } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import type { ApprovalRequest } from '@/src/services/api/generated';

const STATE_TONES = {
  pending: 'warning',
  ownTurn: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  submitted: 'neutral',
  reassigned: 'info',
  revoked: 'danger',
  paymentSent: 'info',
  paid: 'success',
} satisfies Record<string, Tone>;

/** The state of a request, or of one entry in its timeline. */
export type DisplayedState = keyof typeof STATE_TONES;

/** Refines `state`: an approved request may be paid, and a rejected one may have been revoked. */
export function getDisplayedState({
  state,
  history,
  hasPayment,
  payment,
}: ApprovalRequest): DisplayedState {
  if (hasPayment) return payment?.state === 'confirmed' ? 'paid' : 'paymentSent';
  return history.at(-1)?.action === 'revoke' ? 'revoked' : state;
}

export function RequestStateTag({ state }: { state: DisplayedState }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={STATE_TONES[state]} label={t(`approvals.states.${state}`)} />;
}
