import { z } from 'zod';
import {
  idSchema,
  nameSchema,
  orgParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';

const MAX_CAPACITY = 10_000;

export const roomSchema = z
  .object({ id: idSchema, orgId: idSchema, name: z.string(), capacity: z.int() })
  .meta({ id: 'Room' });
export type Room = z.infer<typeof roomSchema>;

const roomFieldsSchema = z.object({ name: nameSchema, capacity: z.int().min(1).max(MAX_CAPACITY) });

export const newRoomSchema = roomFieldsSchema.extend({ id: idSchema.optional() });
export type NewRoom = z.output<typeof newRoomSchema>;

export const roomChangesSchema = roomFieldsSchema.partial();
export type RoomChanges = z.output<typeof roomChangesSchema>;

export const roomBookingSchema = z
  .object({
    roomId: idSchema,
    startAt: timestampSchema,
    endAt: timestampSchema,
    eventId: idSchema
      .nullable()
      .meta({ description: 'Null unless the caller can read the event.' }),
  })
  .meta({ id: 'RoomBooking' });
export type RoomBooking = z.infer<typeof roomBookingSchema>;

export const bookingListQuerySchema = pageQuerySchema.extend({
  from: timestampSchema,
  to: timestampSchema,
});
export type BookingListQuery = z.output<typeof bookingListQuerySchema>;

export const roomParamsSchema = orgParamsSchema.extend({ roomId: idSchema });
