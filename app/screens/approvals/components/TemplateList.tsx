import type { ReactElement, ReactNode } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { pickTileColor } from '@/src/components/Avatar';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import type { TemplateStatus } from '@/src/features/approvals/templates';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import type { ListQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import type { ApprovalTemplate } from '@/src/services/api/generated';

interface TemplateListProps {
  query: ListQuery<PendingRecord<ApprovalTemplate>>;
  status: TemplateStatus;
  header: ReactNode;
  onSelect: (template: ApprovalTemplate) => void;
}

export function TemplateList({ query, status, header, onSelect }: TemplateListProps): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const canCreate = isAdmin(useCurrentOrg()) && status === 'active';

  return (
    <QueryList
      query={query}
      header={header}
      renderItem={({ item }) => (
        <ListRow
          hasChevron
          leading={<IconTile icon="document-text" color={pickTileColor(item.name)} />}
          title={item.name}
          subtitle={item.approvers
            .map((approver) => approver?.displayName ?? t('approvals.departmentHead.name'))
            .join(' → ')}
          tag={<SyncTag entry={item.outboxEntry} />}
          onPress={() => onSelect(item)}
        />
      )}
      emptyState={
        <EmptyState
          icon="document-text"
          title={t(`approvals.templates.empty.${status}.title`)}
          hint={t(`approvals.templates.empty.${status}.hint`)}
          action={
            canCreate && {
              label: t('approvals.templates.new'),
              onPress: () => navigation.navigate('ApprovalTemplateForm'),
            }
          }
        />
      }
    />
  );
}
