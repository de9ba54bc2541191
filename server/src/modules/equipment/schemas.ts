import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  orgParamsSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { mediaUrlSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const statusSchema = z
  .enum(['available', 'issued', 'repair', 'retired'])
  .meta({ id: 'EquipmentStatus' });

export const equipmentItemSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    tagNumber: z.string().nullable(),
    category: z.string().nullable(),
    photoUrl: z.string().nullable(),
    status: statusSchema,
    holderId: idSchema.nullable(),
    holder: userSummarySchema.nullable(),
    canEdit: z.boolean(),
  })
  .meta({ id: 'EquipmentItem' });
export type EquipmentItem = z.infer<typeof equipmentItemSchema>;

export const equipmentPageSchema = createPageSchema(equipmentItemSchema).extend({
  totalCount: z.int(),
});
export type EquipmentPage = z.infer<typeof equipmentPageSchema>;

export const equipmentChangesSchema = z
  .object({
    name: nameSchema,
    tagNumber: nameSchema.nullable(),
    category: nameSchema.nullable(),
    photoUrl: mediaUrlSchema.nullable(),
    status: statusSchema,
    holderId: idSchema.nullable(),
  })
  .partial();
export type EquipmentChanges = z.output<typeof equipmentChangesSchema>;

export const newEquipmentItemSchema = equipmentChangesSchema.extend({
  id: idSchema.optional(),
  name: nameSchema,
});
export type NewEquipmentItem = z.output<typeof newEquipmentItemSchema>;

export const equipmentListQuerySchema = searchQuerySchema.extend({
  status: statusSchema.optional(),
  holderId: idSchema.optional(),
});
export type EquipmentListQuery = z.output<typeof equipmentListQuerySchema>;

export const equipmentParamsSchema = orgParamsSchema.extend({ itemId: idSchema });

export const equipmentEventSchema = z
  .object({
    id: idSchema,
    status: statusSchema,
    holder: userSummarySchema.nullable(),
    actor: userSummarySchema,
    at: timestampSchema,
  })
  .meta({ id: 'EquipmentEvent' });
export type EquipmentEvent = z.infer<typeof equipmentEventSchema>;
