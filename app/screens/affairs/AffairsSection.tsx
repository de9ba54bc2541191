import { useState, type ReactElement } from 'react';
import { QuickActionButton } from '@/app/components/QuickActionButton';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { useWaitingCount } from '@/src/features/approvals/requests';
import { useTranslation } from '@/src/i18n';
import { ApproverRequestList, SubmittedRequestList } from '../approvals/components/RequestLists';
import { TaskList } from '../tasks/components/TaskList';

type AffairsTab = 'assigned' | 'created' | 'approvals' | 'submitted';

export function AffairsSection(): ReactElement {
  const { t } = useTranslation();
  const waitingCount = useWaitingCount();
  const [tab, setTab] = useState<AffairsTab>('assigned');
  const approvalsLabel = t('affairs.tabs.approvals');

  const tabBar = (
    <SegmentedControl
      value={tab}
      onChange={setTab}
      options={[
        { value: 'assigned', label: t('affairs.tabs.assigned') },
        { value: 'created', label: t('affairs.tabs.created') },
        {
          value: 'approvals',
          label: waitingCount > 0 ? `${approvalsLabel} ${waitingCount}` : approvalsLabel,
        },
        { value: 'submitted', label: t('affairs.tabs.submitted') },
      ]}
    />
  );

  return (
    <>
      {(tab === 'assigned' || tab === 'created') && (
        <TaskList key={tab} scope={tab} header={tabBar} />
      )}
      {tab === 'approvals' && <ApproverRequestList header={tabBar} />}
      {tab === 'submitted' && <SubmittedRequestList header={tabBar} />}
      <QuickActionButton />
    </>
  );
}
