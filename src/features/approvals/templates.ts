import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { usePagedQuery, type ListQuery } from '@/src/hooks/usePagedQuery';
import {
  api,
  type ApprovalTemplate,
  type UpdateApprovalTemplateApiArg,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { usePendingList } from '../outbox/usePendingChanges';

const RESOURCE = 'approval-templates';

export type TemplateStatus = 'active' | 'archived';
type TemplateContent = Pick<ApprovalTemplate, 'name' | 'fields' | 'approvers'>;

function toApproverChain(approvers: ApprovalTemplate['approvers']): string[] {
  return approvers.map((approver) => approver?.id ?? 'department_head');
}

export function useTemplateList(
  status: TemplateStatus,
): ListQuery<PendingRecord<ApprovalTemplate>> {
  const { id: orgId } = useCurrentOrg();
  const filterTemplates = useCallback(
    (templates: PendingRecord<ApprovalTemplate>[]) =>
      templates.filter(({ isArchived }) => isArchived === (status === 'archived')),
    [status],
  );
  return usePendingList(
    RESOURCE,
    usePagedQuery(api.endpoints.listApprovalTemplates, { orgId, status }),
    filterTemplates,
  );
}

export function createTemplate(
  orgId: string,
  { name, fields, approvers }: TemplateContent,
): AppThunk<Promise<WriteOutcome>> {
  const body = { id: generateId(), name, fields, approverChain: toApproverChain(approvers) };
  const template: ApprovalTemplate = {
    ...body,
    orgId,
    approvers,
    kind: null,
    isArchived: false,
    isUsed: false,
  };
  return submitWrite(
    api.endpoints.createApprovalTemplate,
    { orgId, body },
    {
      summary: { titleKey: 'approvals.templates.new', text: name },
      change: { resource: RESOURCE, recordId: body.id, type: 'create', fields: template },
    },
  );
}

function updateTemplate(
  { id, orgId, name }: ApprovalTemplate,
  body: UpdateApprovalTemplateApiArg['body'],
  fields: Partial<ApprovalTemplate>,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.updateApprovalTemplate,
    { orgId, templateId: id, body },
    {
      summary: { titleKey: 'approvals.templates.edit', text: body.name ?? name },
      change: { resource: RESOURCE, recordId: id, type: 'update', fields },
    },
  );
}

/** Sends only the parts of `content` that differ from `template`. */
export function editTemplate(
  template: ApprovalTemplate,
  content: TemplateContent,
): AppThunk<Promise<WriteOutcome>> {
  const { name, fields } = content;
  const approverChain = toApproverChain(content.approvers);
  const hasNewFields = !template.kind && JSON.stringify(fields) !== JSON.stringify(template.fields);
  const changes = {
    ...(name !== template.name && { name }),
    ...(hasNewFields && { fields }),
    ...(!shallowEqual(approverChain, template.approverChain) && { approverChain }),
  };
  return updateTemplate(template, changes, content);
}

export function setTemplateArchived(
  template: ApprovalTemplate,
  isArchived: boolean,
): AppThunk<Promise<WriteOutcome>> {
  return updateTemplate(template, { isArchived }, { isArchived });
}

export function deleteTemplate({
  id,
  orgId,
  name,
}: ApprovalTemplate): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteApprovalTemplate,
    { orgId, templateId: id },
    {
      summary: { titleKey: 'approvals.templates.delete.action', text: name },
      change: { resource: RESOURCE, recordId: id, type: 'delete' },
    },
  );
}
