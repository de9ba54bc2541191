import { useState, type ReactElement, type ReactNode } from 'react';
import { useExport } from '@/app/hooks/useExport';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Button } from '@/src/components/Button';
import { FilterChips } from '@/src/components/FilterChips';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';
import { RequestRow } from './RequestRow';

type ApproverScope = 'waiting' | 'decided' | 'all';

function RequestList({
  scope,
  header,
}: {
  scope: ApproverScope | 'submitted';
  header: ReactNode;
}): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const query = usePagedQuery(api.endpoints.listApprovalRequests, { orgId, scope });

  return (
    <QueryList
      query={query}
      header={header}
      renderItem={({ item }) => <RequestRow request={item} />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          title={t(`approvals.empty.${scope}.title`)}
          hint={t(`approvals.empty.${scope}.hint`)}
          action={{
            label: t('approvals.request'),
            onPress: () => navigation.navigate('ApprovalTemplatePicker'),
          }}
        />
      }
    />
  );
}

export function SubmittedRequestList({ header }: { header: ReactNode }): ReactElement {
  return <RequestList scope="submitted" header={header} />;
}

export function ApproverRequestList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { chooseMonthAndExport, progressDialog } = useExport();
  const [scope, setScope] = useState<ApproverScope>('waiting');
  const scopes: ApproverScope[] = isAdmin(useCurrentOrg())
    ? ['waiting', 'decided', 'all']
    : ['waiting', 'decided'];

  return (
    <RequestList
      scope={scope}
      header={
        <>
          {header}
          <FilterChips
            value={scope}
            onChange={setScope}
            options={scopes.map((value) => ({ value, label: t(`approvals.filters.${value}`) }))}
          />
          {scope === 'all' && (
            <Button
              isCompact
              variant="surface"
              icon="share-outline"
              label={t('exports.action')}
              onPress={() => chooseMonthAndExport('approvals')}
            />
          )}
          {progressDialog}
        </>
      }
    />
  );
}
