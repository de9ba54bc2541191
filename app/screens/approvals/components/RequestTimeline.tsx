import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Card } from '@/src/components/Card';
import { TimelineItem } from '@/src/components/TimelineItem';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useTranslation, type Translate } from '@/src/i18n';
import type {
  ApprovalHistoryEntry,
  ApprovalRequest,
  UserSummary,
} from '@/src/services/api/generated';
import { getDisplayedState, RequestStateTag, type DisplayedState } from './RequestStateTag';

const REFRESH_INTERVAL_MS = 60_000;
const ACTION_STATES: Record<ApprovalHistoryEntry['action'], DisplayedState> = {
  approve: 'approved',
  reject: 'rejected',
  withdraw: 'withdrawn',
  reassign: 'reassigned',
  escalate: 'reassigned',
  revoke: 'revoked',
};

interface TimelineEntry {
  person: UserSummary;
  caption: string;
  state?: DisplayedState;
  text?: string;
}

function describeAction(
  { action, comment, newApprover }: ApprovalHistoryEntry,
  t: Translate,
): string {
  if (!newApprover) return comment;
  return t(
    action === 'escalate' ? 'approvals.timeline.escalated' : 'approvals.timeline.reassigned',
    { name: newApprover.displayName },
  );
}

function describeWaitingTime(request: ApprovalRequest, nowMs: number, t: Translate): string {
  const startTime = request.history.at(-1)?.at ?? request.createdAt;
  const now = dayjs(nowMs);
  const unit =
    (['day', 'hour'] as const).find((candidate) => now.diff(startTime, candidate) > 0) ?? 'minute';
  return t(`approvals.timeline.waiting.${unit}`, { count: Math.max(now.diff(startTime, unit), 1) });
}

function buildRemainingSteps(
  request: ApprovalRequest,
  nowMs: number,
  t: Translate,
): TimelineEntry[] {
  const [currentApprover, ...laterApprovers] = request.approvers.slice(request.step);
  if (request.state !== 'pending' || !currentApprover) return [];

  return [
    {
      person: currentApprover,
      caption: describeWaitingTime(request, nowMs, t),
      state: request.canDecide ? 'ownTurn' : 'pending',
    },
    ...laterApprovers.map((person) => ({ person, caption: t('approvals.timeline.later') })),
  ];
}

function TimelineCard({ entries }: { entries: TimelineEntry[] }): ReactElement {
  return (
    <Card>
      {entries.map(({ state, ...itemProps }, index) => (
        <TimelineItem
          key={index}
          {...itemProps}
          trailing={state && <RequestStateTag state={state} />}
          isLast={index === entries.length - 1}
        />
      ))}
    </Card>
  );
}

export function RequestTimeline({ request }: { request: ApprovalRequest }): ReactElement {
  const { t, formatDateTime } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const entries: TimelineEntry[] = [
    { person: request.requester, caption: formatDateTime(request.createdAt), state: 'submitted' },
    ...request.history.map((entry) => ({
      person: entry.user,
      caption: formatDateTime(entry.at),
      state: ACTION_STATES[entry.action],
      text: describeAction(entry, t),
    })),
    ...buildRemainingSteps(request, nowMs, t),
  ];
  if (request.payment) {
    const { payer, amountCents, at } = request.payment;
    entries.push({
      person: payer,
      caption: `${formatDateTime(at)} · ${formatAmount(amountCents)}`,
      state: getDisplayedState(request),
    });
  }
  return <TimelineCard entries={entries} />;
}

export function ChainPreview({ approvers }: { approvers: UserSummary[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <TimelineCard
      entries={approvers.map((person, index) => ({
        person,
        caption: t('approvals.step', { number: index + 1 }),
      }))}
    />
  );
}
