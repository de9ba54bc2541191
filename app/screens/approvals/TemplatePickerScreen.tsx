import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { SectionTitle } from '@/src/components/Card';
import { Screen } from '@/src/components/screen/Screen';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';
import { TemplateList } from './components/TemplateList';

export function TemplatePickerScreen({
  navigation,
}: RootStackScreenProps<'ApprovalTemplatePicker'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const query = usePagedQuery(api.endpoints.listApprovalTemplates, { orgId, status: 'active' });

  return (
    <Screen title={t('approvals.request')}>
      <TemplateList
        query={query}
        status="active"
        header={<SectionTitle title={t('approvals.form.chooseTemplate')} />}
        onSelect={({ id }) => navigation.replace('ApprovalForm', { templateId: id })}
      />
    </Screen>
  );
}
