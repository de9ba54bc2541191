import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FloatingButton } from '@/src/components/FloatingButton';
import { Screen } from '@/src/components/screen/Screen';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { useTemplateList, type TemplateStatus } from '@/src/features/approvals/templates';
import { useTranslation } from '@/src/i18n';
import { TemplateList } from './components/TemplateList';

const STATUSES = ['active', 'archived'] as const;

export function TemplateListScreen({
  navigation,
}: RootStackScreenProps<'ApprovalTemplates'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TemplateStatus>('active');
  const query = useTemplateList(status);

  return (
    <Screen title={t('approvals.templates.title')}>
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
        listQuery={query}
        label={t('approvals.templates.new')}
        onPress={() => navigation.navigate('ApprovalTemplateForm')}
      />
    </Screen>
  );
}
