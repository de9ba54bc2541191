import type { ReactElement } from 'react';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/Layout';
import { TimelineItem } from '@/src/components/TimelineItem';
import { useTranslation, type Localization, type Translate } from '@/src/i18n';
import type {
  ApprovalHistoryEntry,
  ApprovalRequest,
  UserSummary,
} from '@/src/services/api/generated';
import { RequestStateTag, type DisplayedState } from './RequestStateTag';

const ACTION_STATES: Record<ApprovalHistoryEntry['action'], DisplayedState> = {
  approve: 'approved',
  reject: 'rejected',
  withdraw: 'withdrawn',
  reassign: 'reassigned',
  escalate: 'reassigned',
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

function buildRemainingSteps(
  request: ApprovalRequest,
  { t, formatDateTime }: Localization,
): TimelineEntry[] {
  const [currentApprover, ...laterApprovers] = request.approvers.slice(request.step);
  if (request.state !== 'pending' || !currentApprover) return [];

  const time = formatDateTime(request.history.at(-1)?.at ?? request.createdAt);
  return [
    {
      person: currentApprover,
      caption: t('approvals.timeline.waitingSince', { time }),
      state: request.canDecide ? 'ownTurn' : 'pending',
    },
    ...laterApprovers.map((person) => ({ person, caption: t('approvals.timeline.later') })),
  ];
}

function TimelineCard({ entries }: { entries: TimelineEntry[] }): ReactElement {
  return (
    <Card>
      <Column>
        {entries.map(({ state, ...itemProps }, index) => (
          <TimelineItem
            key={index}
            {...itemProps}
            trailing={state && <RequestStateTag state={state} />}
            isLast={index === entries.length - 1}
          />
        ))}
      </Column>
    </Card>
  );
}

export function RequestTimeline({ request }: { request: ApprovalRequest }): ReactElement {
  const localization = useTranslation();
  const { t, formatDateTime } = localization;
  const entries: TimelineEntry[] = [
    { person: request.requester, caption: formatDateTime(request.createdAt), state: 'submitted' },
    ...request.history.map((entry) => ({
      person: entry.user,
      caption: formatDateTime(entry.at),
      state: ACTION_STATES[entry.action],
      text: describeAction(entry, t),
    })),
    ...buildRemainingSteps(request, localization),
  ];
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
