import { useState, type ReactElement } from 'react';
import { AccessDenied } from '@/app/components/AccessDenied';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FloatingButton } from '@/src/components/FloatingButton';
import { Screen } from '@/src/components/screen/Screen';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { useTemplateList, type TemplateStatus } from '@/src/features/approvals/templates';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { TemplateList } from './components/TemplateList';

const STATUSES = ['active', 'archived'] as const;

export function TemplateListScreen({
  navigation,
}: RootStackScreenProps<'ApprovalTemplates'>): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const [status, setStatus] = useState<TemplateStatus>('active');
  const query = useTemplateList(status);
  const title = t('approvals.templates.title');
  if (!isAdmin(org))
    return (
      <Screen title={title}>
        <AccessDenied />
      </Screen>
    );

  return (
    <Screen title={title}>
      <TemplateList
        query={query}
        status={status}
        header={
          <SegmentedControl
            value={status}
            onChange={setStatus}
            options={STATUSES.map((value) => ({
              value,
              label: t(`approvals.templates.statuses.${value}`),
            }))}
          />
        }
        onSelect={(template) => navigation.navigate('ApprovalTemplateForm', { template })}
      />
      <FloatingButton
        label={t('approvals.templates.new')}
        onPress={() => navigation.navigate('ApprovalTemplateForm')}
      />
    </Screen>
  );
}
