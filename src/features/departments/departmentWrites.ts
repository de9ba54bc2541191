import { api, type Department } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';

type DepartmentFields = Pick<Department, 'name' | 'parentId' | 'head'>;

const resource = 'departments';
const titleKey = 'departments.department';

export function createDepartment(
  orgId: string,
  { head, ...fields }: DepartmentFields,
): AppThunk<Promise<WriteOutcome>> {
  const body = { ...fields, id: generateId(), headId: head?.id ?? null };
  const department: Department = { ...body, orgId, head, directMemberCount: 0 };
  return submitWrite(
    api.endpoints.createDepartment,
    { orgId, body },
    {
      orderingKey: getTreeOrderingKey(orgId),
      summary: { titleKey, text: fields.name },
      change: { resource, recordId: body.id, type: 'create', fields: department },
    },
  );
}

export function updateDepartment(
  department: Department,
  { head, ...fields }: DepartmentFields,
): AppThunk<Promise<WriteOutcome>> {
  const { orgId, id } = department;
  const body = pickChangedFields(department, { ...fields, headId: head?.id ?? null });
  return submitWrite(
    api.endpoints.updateDepartment,
    { orgId, departmentId: id, body },
    {
      orderingKey: getTreeOrderingKey(orgId),
      summary: { titleKey, text: fields.name },
      change: { resource, recordId: id, type: 'update', fields: { ...body, head } },
    },
  );
}

export function deleteDepartment({ orgId, id, name }: Department): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteDepartment,
    { orgId, departmentId: id },
    {
      orderingKey: getTreeOrderingKey(orgId),
      summary: { titleKey, text: name },
      change: { resource, recordId: id, type: 'delete' },
    },
  );
}

/** A change to the tree may depend on any earlier one, so all of them are sent in order. */
export function getTreeOrderingKey(orgId: string): string {
  return `${resource}:${orgId}`;
}
