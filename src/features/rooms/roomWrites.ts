import { api, type Room } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';

type RoomFields = Pick<Room, 'name' | 'capacity'>;

export function createRoom(orgId: string, fields: RoomFields): AppThunk<Promise<WriteOutcome>> {
  const body = { ...fields, id: generateId() };
  const room: Room = { ...body, orgId };
  return submitWrite(
    api.endpoints.createRoom,
    { orgId, body },
    {
      summary: { titleKey: 'rooms.add', text: room.name },
      change: { resource: 'rooms', recordId: room.id, type: 'create', fields: room },
    },
  );
}

export function updateRoom(room: Room, fields: RoomFields): AppThunk<Promise<WriteOutcome>> {
  const body = pickChangedFields(room, fields);
  return submitWrite(
    api.endpoints.updateRoom,
    { orgId: room.orgId, roomId: room.id, body },
    {
      summary: { titleKey: 'rooms.edit', text: fields.name },
      change: { resource: 'rooms', recordId: room.id, type: 'update', fields: body },
    },
  );
}

export function deleteRoom({ id, orgId, name }: Room): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteRoom,
    { orgId, roomId: id },
    {
      summary: { titleKey: 'rooms.delete', text: name },
      change: { resource: 'rooms', recordId: id, type: 'delete' },
    },
  );
}
