import {
  api,
  type EquipmentItem,
  type EquipmentStatus,
  type UpdateEquipmentItemApiArg,
  type UserSummary,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';

type EquipmentDetails = Pick<EquipmentItem, 'name' | 'tagNumber' | 'category' | 'photoUrl'>;

export function createEquipmentItem(
  orgId: string,
  details: EquipmentDetails,
): AppThunk<Promise<WriteOutcome>> {
  const body = { ...details, id: generateId() };
  const fields: EquipmentItem = {
    ...body,
    orgId,
    status: 'available',
    holderId: null,
    holder: null,
    canEdit: true,
  };
  return submitWrite(
    api.endpoints.createEquipmentItem,
    { orgId, body },
    {
      summary: { titleKey: 'equipment.title', text: details.name },
      change: { resource: 'equipment', recordId: body.id, type: 'create', fields },
    },
  );
}

function patchItem(
  { orgId, id, name }: EquipmentItem,
  body: UpdateEquipmentItemApiArg['body'],
  fields: Partial<EquipmentItem> = body,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.updateEquipmentItem,
    { orgId, itemId: id, body },
    {
      summary: { titleKey: 'equipment.title', text: name },
      change: { resource: 'equipment', recordId: id, type: 'update', fields },
    },
  );
}

export function editEquipmentItem(
  item: EquipmentItem,
  details: EquipmentDetails,
): AppThunk<Promise<WriteOutcome>> {
  return patchItem(item, pickChangedFields(item, details));
}

/** `holder` is required for the status `issued` and null for the others. */
export function setEquipmentStatus(
  item: EquipmentItem,
  status: EquipmentStatus,
  holder: UserSummary | null,
): AppThunk<Promise<WriteOutcome>> {
  const body = { status, holderId: holder?.id ?? null };
  return patchItem(item, body, { ...body, holder });
}

export function deleteEquipmentItem({
  orgId,
  id,
  name,
}: EquipmentItem): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteEquipmentItem,
    { orgId, itemId: id },
    {
      summary: { titleKey: 'equipment.title', text: name },
      change: { resource: 'equipment', recordId: id, type: 'delete' },
    },
  );
}
